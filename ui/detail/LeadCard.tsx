// The answer at a glance: when it was observed, the category and its cause, the key readings and one plain sentence.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../core/category/verdict';
import { inPlainWords } from '../../core/reports/plainWords';
import type { MetarReport } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Card, Divider } from '../Card';
import { Reading } from '../Reading';
import { Text } from '../Text';
import { CategoryStrip } from '../weather/CategoryStrip';
import { Hazards } from '../weather/Hazards';
import { ObservedLine } from '../weather/ObservedLine';

export function LeadCard({ report, verdict }: { report: MetarReport; verdict: Verdict }): ReactElement {
  const format = useFormat();
  const sentence = inPlainWords(report, format);
  return (
    <Card>
      <ObservedLine report={report} />
      <CategoryStrip conditions={report} verdict={verdict} />
      <Hazards conditions={report} />
      <View style={styles.readings}>
        <Reading large label="Ceiling" quantity={format.ceiling(report)} style={styles.reading} />
        <Reading
          large
          label="Visibility"
          quantity={format.visibility(report.visibilitySm, report.visibilityBound)}
          style={styles.reading}
        />
      </View>
      <View style={styles.readings}>
        <Reading label="Wind" quantity={format.wind(report)} style={styles.reading} />
        <Reading label="Altimeter" quantity={format.pressure(report.altimeterHpa)} style={styles.reading} />
      </View>
      {sentence !== '' && (
        <>
          <Divider />
          <Text>{sentence}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  reading: { minWidth: '50%', paddingRight: space.sm },
});
