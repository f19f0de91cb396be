// A row of a table: what it is on the left, its value on the right, or beneath when both do not fit.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text tone="muted">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
