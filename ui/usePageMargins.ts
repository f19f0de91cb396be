// Keeps content clear of the screen's edges and of the floating tab bar, and at a readable width on tablets.
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme';

/** Points from the bottom of the screen to the tab bar's lower and upper edges. */
export function useTabBarEdges(): { lower: number; upper: number } {
  const lower = Math.max(useSafeAreaInsets().bottom, space.md);
  return { lower, upper: lower + size.tabBar };
}

/** The `contentContainerStyle` of a page's list or scroll view. */
export function usePageMargins(): { paddingHorizontal: number; paddingBottom: number } {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(
    space.lg,
    left,
    right,
    (useWindowDimensions().width - size.maxContent) / 2,
  );
  const paddingBottom = useTabBarEdges().upper + space.xl;
  return useMemo(() => ({ paddingHorizontal, paddingBottom }), [paddingHorizontal, paddingBottom]);
}
