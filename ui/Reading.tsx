// A figure with its small, muted unit on the same baseline: alone, or under a label.
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Quantity } from '../core/units/quantities';
import { Text } from './Text';

interface FigureProps {
  quantity: Quantity;
  large?: boolean;
}

export interface ReadingProps extends FigureProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

// A nested line height would replace the figure's on Android, and clip it.
const UNIT_STYLE = { lineHeight: undefined };

export function Figure({ quantity: { value, unit }, large }: FigureProps): ReactElement {
  return (
    <Text variant={large ? 'reading' : 'figure'}>
      {value}
      {unit !== '' && (
        <Text variant={large ? 'control' : 'label'} tone="muted" style={UNIT_STYLE}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

export function Reading({ label, style, ...figure }: ReadingProps): ReactElement {
  return (
    <View accessible style={style}>
      <Text variant="label">{label}</Text>
      <Figure {...figure} />
    </View>
  );
}
