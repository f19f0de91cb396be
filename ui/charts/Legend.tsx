// The key under a chart, which ends with the time zone of its hours.
import { uniq } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Box } from '../../core/timeline/bars';
import type { Interval } from '../../core/timeline/spans';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Text } from '../Text';

/** Where a key's sample is drawn. */
export const SAMPLE: Box = { x: 0, y: 1, width: 18, height: 12 };

export function LegendKey({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.key}>
      <Svg width={SAMPLE.width} height={SAMPLE.height + 2 * SAMPLE.y} style={styles.sample}>
        {children}
      </Svg>
      <Text variant="small" style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

export function Legend({ shown, children }: { shown: Interval; children: ReactNode }): ReactElement {
  const zones = uniq([shown.from, shown.to].map(useFormat().zone));
  return (
    <View aria-hidden style={styles.legend}>
      {children}
      <Text variant="small" style={styles.zone}>{`Hours in ${zones.join(', then ')}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { flexShrink: 0 },
  words: { flexShrink: 1 },
  zone: { marginLeft: 'auto' },
});
