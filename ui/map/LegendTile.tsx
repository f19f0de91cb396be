// The four colours at a glance. Tapping them opens the full legend.
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCustomLimits } from '../../core/category/bands';
import { FLIGHT_CATEGORIES } from '../../core/category/rules';
import { useRules } from '../../state/user/useRules';
import { radius, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Tile } from './Tile';

export function LegendTile({ onPress }: { onPress(): void }): ReactElement {
  const rules = useRules();
  return (
    <Touchable accessibilityHint="Opens the legend" testID="map-legend" onPress={onPress}>
      <Tile style={styles.tile}>
        {hasCustomLimits(rules) && (
          <Text variant="tab" tone="accent" allowFontScaling={false}>
            Custom rules
          </Text>
        )}
        <View style={styles.columns}>
          {chunk(FLIGHT_CATEGORIES, 2).map((pair) => (
            <View key={pair[0]} style={styles.column}>
              {pair.map((category) => (
                <View key={category} style={styles.entry}>
                  <View style={[styles.dot, { backgroundColor: rules[category].color }]} />
                  <Text variant="tab" allowFontScaling={false}>
                    {category}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </Tile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: 3 },
  columns: { flexDirection: 'row', gap: 6 },
  column: { gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
