// The user's settings: each one's choices, and the defaults.
export const SETTING_CHOICES = {
  tempUnit: ['C', 'F'],
  windUnit: ['kt', 'km/h', 'm/s'],
  visUnit: ['SM', 'km'],
  altUnit: ['ft', 'm'],
  pressureUnit: ['hPa', 'inHg'],
  distUnit: ['NM', 'km', 'mi'],
  timeZoneMode: ['UTC', 'local'],
  /** 0 is off. */
  refreshMin: [5, 10, 30, 0],
} as const;

export type Settings = {
  -readonly [Name in keyof typeof SETTING_CHOICES]: (typeof SETTING_CHOICES)[Name][number];
};

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: 'C',
  windUnit: 'kt',
  visUnit: 'SM',
  altUnit: 'ft',
  pressureUnit: 'hPa',
  distUnit: 'km',
  timeZoneMode: 'UTC',
  refreshMin: 10,
};
