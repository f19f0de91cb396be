// One METAR in History: when it was observed, its category at the time, and its text.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { metarVerdict } from '../../core/category/verdict';
import type { MetarReport } from '../../core/reports/types';
import { formatAge } from '../../core/time/formatTime';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { BadgeLine } from '../airports/BadgeLine';
import { Text } from '../Text';
import { Hazards } from '../weather/Hazards';
import { MetarReading } from '../weather/MetarReading';

export const PastReport = memo(function PastReport({
  report,
  now,
}: {
  report: MetarReport;
  now: number;
}): ReactElement {
  const { observedAt, status } = report;
  const format = useFormat();
  return (
    <View testID="past-report" style={styles.report}>
      <BadgeLine verdict={metarVerdict(report, useRules(), observedAt)}>
        <View accessible style={styles.when}>
          <Text variant="figure">{format.time(observedAt, now)}</Text>
          <Text variant="small">{formatAge(observedAt, now)}</Text>
        </View>
      </BadgeLine>
      {status === 'decoded' && (
        <View style={styles.readings}>
          <MetarReading label="Ceiling" report={report} style={styles.reading} />
          <MetarReading label="Visibility" report={report} style={styles.reading} />
          <MetarReading label="Wind" report={report} />
        </View>
      )}
      {status === 'undecodable' && (
        <Text variant="control" tone="caution">
          Could not decode
        </Text>
      )}
      <Hazards conditions={report} />
      <Text variant="raw" tone="muted" selectable>
        {report.raw}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  report: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.betweenCards },
  when: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.sm },
  reading: { minWidth: '22%' },
});
