// The selected airport's present weather.
import { type ReactElement, useMemo } from 'react';
import type { Gap } from '../../../core/category/verdict';
import { useMetars } from '../../../state/weather/useLatest';
import { Text } from '../../Text';
import { CategoryStrip } from '../../weather/CategoryStrip';
import { Hazards } from '../../weather/Hazards';
import { ObservedLine } from '../../weather/ObservedLine';
import { CalloutCard, type CalloutProps } from './CalloutCard';

const GAP_WORDS: Partial<Record<Gap, string>> = {
  loading: 'Loading the weather…',
  notLoaded: 'Its weather could not be loaded.',
  noReport: 'It has no current METAR. Open it for the nearest one.',
};

export function ObservedCallout(props: CalloutProps): ReactElement {
  const { site } = props;
  const { latest, verdictOf } = useMetars(useMemo(() => [site], [site]));
  const report = latest.get(site.icao)?.report;
  const verdict = verdictOf(site.icao);
  const note = report?.status === 'undecodable' ? 'Could not decode' : verdict.gap && GAP_WORDS[verdict.gap];
  return (
    <CalloutCard {...props} verdict={verdict}>
      {note && <Text variant="secondary">{note}</Text>}
      {report?.status === 'decoded' && <CategoryStrip conditions={report} verdict={verdict} compact />}
      {report && (
        <>
          <Hazards conditions={report} />
          <ObservedLine report={report} />
          <Text variant="raw">{report.raw}</Text>
        </>
      )}
    </CalloutCard>
  );
}
