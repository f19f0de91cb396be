// The frame of a chart, which a screen reader takes as one described image, and the labels inside it.
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { typeScale, useColors } from '../../theme';
import { usePageMargins } from '../usePageMargins';

/** Worked out, not measured, so that a drawing is there in the screen's first frame. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * usePageMargins().paddingHorizontal;
}

interface DrawingProps {
  width: number;
  height: number;
  description: string;
  testID: string;
  children: ReactNode;
}

export function Drawing({ width, height, description, testID, children }: DrawingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={description} testID={testID}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

interface LabelProps extends TextProps {
  x: number;
  /** The middle of the line, since platforms differ in how they align baselines. */
  y: number;
  variant?: 'tab' | 'label' | 'name';
}

const HALF_CAPITAL_EM = 0.35;

export function Label({ y, variant = 'tab', ...rest }: LabelProps): ReactElement {
  const { fontFamily, fontSize } = typeScale[variant];
  return (
    <SvgText
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useColors().muted}
      y={y + fontSize * HALF_CAPITAL_EM}
      {...rest}
    />
  );
}
