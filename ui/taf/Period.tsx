// One decoded period of a TAF, beside a rail in its category's colour: unbroken if it lasts, dashed if it passes.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { categoryColor } from '../../core/category/rules';
import { ratedVerdict } from '../../core/category/verdict';
import type { ListedPeriod } from '../../core/timeline/listedPeriods';
import { describeChange, describeInterval, periodRows } from '../../core/timeline/periodWords';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { font, radius, space } from '../../theme';
import { BadgeLine } from '../airports/BadgeLine';
import { Tag, TagRow } from '../Tag';
import { Text } from '../Text';
import { Hazards } from '../weather/Hazards';

const RAIL_PT = 5;
const LABEL_COLUMN_PT = 68;

interface PeriodProps {
  listed: ListedPeriod;
  expired: boolean;
  now: number;
}

export function Period({ listed, expired, now }: PeriodProps): ReactElement {
  const { period, rating, temporary, inForce, openEnded } = listed;
  const format = useFormat();
  const color = categoryColor(expired ? 'UNKNOWN' : rating.category, useRules());
  return (
    <View testID="taf-period" style={styles.period}>
      <View aria-hidden style={styles.rail}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1="50%"
            x2="50%"
            y2="100%"
            stroke={color}
            strokeWidth={RAIL_PT}
            strokeDasharray={temporary ? [6, 4] : undefined}
          />
        </Svg>
      </View>
      <View style={styles.body}>
        <View>
          <BadgeLine verdict={ratedVerdict(rating, expired)}>
            <View style={styles.title}>
              <TagRow>
                <Text variant="figure">{describeChange(period)}</Text>
                {inForce && <Tag label="Now" tone="accent" />}
              </TagRow>
            </View>
          </BadgeLine>
          <Text variant="control" tone="muted">
            {openEnded ? `From ${format.time(period.from, now)}` : describeInterval(period, now, format)}
          </Text>
        </View>
        <Hazards conditions={period} />
        <View style={styles.facts}>
          {periodRows(period, format).map(({ label, lines, inherited }) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="secondary" style={styles.label}>
                {label}
              </Text>
              <Text
                variant="secondary"
                tone={inherited ? 'muted' : 'heading'}
                style={[styles.value, !inherited && styles.stated]}
              >
                {lines.join('\n')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', gap: space.md, padding: space.lg },
  rail: { width: RAIL_PT, borderRadius: radius.pill, overflow: 'hidden' },
  body: { flex: 1, gap: space.sm },
  title: { flexGrow: 1, flexBasis: '55%' },
  facts: { gap: space.xs },
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  label: { minWidth: LABEL_COLUMN_PT },
  value: { flexGrow: 1, flexBasis: '68%' },
  stated: { fontFamily: font.semibold },
});
