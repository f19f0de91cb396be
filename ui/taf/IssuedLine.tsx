// When a TAF was issued and how long ago, and whether it amends or corrects an earlier one.
import type { ReactElement } from 'react';
import type { TafReport } from '../../core/reports/types';
import { formatAge } from '../../core/time/formatTime';
import { useFormat } from '../../state/user/useSettings';
import { Tag, TagRow } from '../Tag';
import { Text } from '../Text';

export function IssuedLine({ taf, now }: { taf: TafReport; now: number }): ReactElement {
  const { issuedAt, validTo, amended, corrected } = taf;
  const format = useFormat();
  return (
    <TagRow>
      <Text variant="control" tone={now >= validTo ? 'caution' : 'muted'}>
        {`Issued ${format.time(issuedAt, now)} · ${formatAge(issuedAt, now)}`}
      </Text>
      {amended && <Tag label="Amended" tone="accent" />}
      {corrected && <Tag label="Corrected" tone="accent" />}
    </TagRow>
  );
}
