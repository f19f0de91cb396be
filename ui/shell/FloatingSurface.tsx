// The tab bar's material: glass where iOS has it and the user has not reduced transparency, otherwise solid.
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { shadow, useColors } from '../../theme';

function useGlass(): boolean {
  const [glass, setGlass] = useState(false);
  useEffect(() => {
    if (!isLiquidGlassAvailable()) return;
    const follow = (reduced: boolean): void => setGlass(!reduced);
    void AccessibilityInfo.isReduceTransparencyEnabled().then(follow);
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', follow);
    return () => subscription.remove();
  }, []);
  return glass;
}

export function FloatingSurface({ style, ...rest }: ViewProps): ReactElement {
  const colors = useColors();
  if (useGlass()) return <GlassView {...rest} style={style} />;
  return <View {...rest} style={[style, { backgroundColor: colors.floating, boxShadow: shadow.floating }]} />;
}
