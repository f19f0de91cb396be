// A Phosphor icon in a theme colour. Import each from phosphor-react-native/src/icons: the package's index holds all 1,500.
import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colors, size as sizes, useColors } from '../theme';

export type Glyph = PhosphorIcon;

interface IconProps {
  glyph: Glyph;
  tone?: keyof Colors;
  /** For a colour that is not the theme's, such as a category's. */
  color?: string;
  size?: number;
  weight?: IconWeight;
}

export function Icon({
  glyph: Drawing,
  tone = 'muted',
  color,
  size = sizes.icon,
  weight,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={color ?? colors[tone]} size={size} weight={weight} />
    </View>
  );
}
