// The four colours at a glance. Tapping them opens the full legend.
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLIGHT_CATEGORIES } from '../../core/category/rules';
import { useRules } from '../../state/user/useRules';
import { radius, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Tile } from './Tile';

export function LegendTile({ onPress }: { onPress(): void }): ReactElement {
  const rules = useRules();
  return (
    <Touchable aria-label="Legend" testID="map-legend" onPress={onPress}>
      <Tile aria-hidden style={styles.tile}>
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
      </Tile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.sm },
  column: { gap: 3 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
