// Measures the map screen and how much of it the controls cover.
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Frame } from '../../core/map/camera';
import { space } from '../../theme';
import { usePageMargins, useTabBarEdges } from '../usePageMargins';

type OnLayout = (event: LayoutChangeEvent) => void;

interface MapLayout {
  frame: Frame;
  /** Where the controls begin, in points from each edge of the screen. */
  sides: { left: number; right: number };
  topEdge: number;
  bottomEdge: number;
  measure: Record<'screen' | 'top' | 'dock', OnLayout>;
}

type Size = Pick<Frame, 'width' | 'height'>;

function useSize(first: Size = { width: 0, height: 0 }): [Size, OnLayout] {
  const [size, setSize] = useState(first);
  // A screen that is hidden behind another measures as nothing.
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}

export function useMapLayout(): MapLayout {
  const [{ width, height }, screen] = useSize(useWindowDimensions());
  const [{ height: topHeight }, top] = useSize();
  const [{ height: dockHeight }, dock] = useSize();
  const topEdge = useSafeAreaInsets().top + space.md;
  const bottomEdge = useTabBarEdges().upper + space.sm;
  const side = usePageMargins().paddingHorizontal - space.xs;
  return {
    frame: useMemo(
      () => ({ width, height, top: topEdge + topHeight, bottom: bottomEdge + dockHeight }),
      [width, height, topEdge, topHeight, bottomEdge, dockHeight],
    ),
    sides: { left: side, right: side },
    topEdge,
    bottomEdge,
    measure: { screen, top, dock },
  };
}
