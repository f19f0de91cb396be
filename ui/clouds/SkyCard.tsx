// Cloud View's lead card: the report's age, ceiling, visibility and category over the side view.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../core/category/verdict';
import { isDull } from '../../core/clouds/skyScene';
import { skyWords } from '../../core/clouds/skyWords';
import type { MetarReport } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { RowsCard } from '../Card';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { Hazards } from '../weather/Hazards';
import { MetarReading } from '../weather/MetarReading';
import { ObservedLine } from '../weather/ObservedLine';
import { SideView } from './SideView';

export function SkyCard({ report, verdict }: { report: MetarReport; verdict: Verdict }): ReactElement {
  const { headline, caption } = skyWords(report, useFormat());
  return (
    <RowsCard>
      <View style={styles.words}>
        <ObservedLine report={report} />
        <View style={styles.readings}>
          <MetarReading label="Ceiling" report={report} />
          <MetarReading label="Visibility" report={report} style={styles.last} />
          <CategoryBadge verdict={verdict} />
        </View>
        <Hazards conditions={report} />
      </View>
      <SideView sky={report} headline={headline} dull={isDull(report, verdict)} />
      {caption !== null && (
        <Text variant="secondary" tone="body" style={styles.words}>
          {caption}
        </Text>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.lg, gap: space.sm },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
    rowGap: space.sm,
  },
  last: { flexGrow: 1 },
});
