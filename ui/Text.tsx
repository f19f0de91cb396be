// All text, on the theme's type scale and colours.
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Colors, typeScale, type TypeVariant, useColors } from '../theme';

type Tone = keyof Pick<Colors, 'heading' | 'body' | 'muted' | 'accent' | 'onAccent' | 'caution' | 'danger'>;

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Tone;
}

const USUAL_TONES: Partial<Record<TypeVariant, Tone>> = {
  body: 'body',
  raw: 'body',
  secondary: 'muted',
  small: 'muted',
  label: 'muted',
  section: 'muted',
};

export function Text({
  variant = 'body',
  tone = USUAL_TONES[variant] ?? 'heading',
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone];
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[typeScale[variant], { color }, style]} />;
}
