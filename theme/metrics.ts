// Lengths in points, shadows and durations.
export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  betweenCards: 14,
  lg: 16,
  betweenGroups: 18,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { field: 10, tile: 12, notice: 16, card: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb needs. */
  target: 44,
  icon: 20,
  tabBar: 62,
  /** Pages stop widening here, on tablets. */
  maxContent: 680,
} as const;

export const shadow = {
  card: '0 10px 22px -8px rgba(9, 28, 61, 0.16)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.16)',
} as const;

export const motionMs = { transition: 200, mapFlight: 400 } as const;
