// When a METAR was observed and how long ago, with its stale, AUTO and COR marks.
import type { ReactElement } from 'react';
import { freshnessOf } from '../../core/reports/freshness';
import type { MetarReport } from '../../core/reports/types';
import { formatAge } from '../../core/time/formatTime';
import { useNow } from '../../state/useNow';
import { useFormat } from '../../state/user/useSettings';
import { Tag, TagRow } from '../Tag';
import { Text } from '../Text';

export function ObservedLine({
  report: { observedAt, auto, corrected },
}: {
  report: MetarReport;
}): ReactElement {
  const format = useFormat();
  const now = useNow();
  const stale = freshnessOf(observedAt, now) !== 'fresh';
  return (
    <TagRow>
      <Text variant="control" tone={stale ? 'caution' : 'muted'}>
        {`Observed ${format.time(observedAt, now)} · ${formatAge(observedAt, now)}`}
      </Text>
      {stale && <Tag label="Stale" tone="caution" />}
      {auto && <Tag label="AUTO" />}
      {corrected && <Tag label="COR" />}
    </TagRow>
  );
}
