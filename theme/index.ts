// The theme's one entry point.
export { type Appearance, COLORS, type Colors } from './colors';
export { inkOn } from './ink';
export { motionMs, radius, shadow, size, space } from './metrics';
export { font, FONT_ASSETS, typeScale, type TypeVariant } from './typography';
export { AppearanceContext, themedStyles, useAppearance, useColors } from './useTheme';
