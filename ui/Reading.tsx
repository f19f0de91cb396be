// A labelled figure with its small, muted unit on the same baseline.
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Quantity } from '../core/units/quantities';
import { Text } from './Text';

interface ReadingProps {
  label: string;
  quantity: Quantity;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

// A nested line height would replace the figure's on Android, and clip it.
const UNIT_STYLE = { lineHeight: undefined };

export function Reading({ label, quantity: { value, unit }, large, style }: ReadingProps): ReactElement {
  return (
    <View accessible style={style}>
      <Text variant="label">{label}</Text>
      <Text variant={large ? 'reading' : 'figure'}>
        {value}
        {unit !== '' && (
          <Text variant={large ? 'control' : 'label'} tone="muted" style={UNIT_STYLE}>{` ${unit}`}</Text>
        )}
      </Text>
    </View>
  );
}
