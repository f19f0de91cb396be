// Warm paper by day, deep navy by night.
const light = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  /** A well inside a card. */
  inset: '#F7F3EB',
  /** Controls that float over content. */
  floating: '#FFFFFF',
  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4A617C',
  accent: '#0B6470',
  /** Where the accent's gradient starts. */
  accentBright: '#0F7C88',
  accentTint: '#DCEDEE',
  onAccent: '#FFFFFF',
  caution: '#8A4B00',
  cautionTint: '#FCE6BF',
  danger: '#B3261E',
  dangerTint: '#FBE3E0',
  star: '#B87A00',
  divider: 'rgba(12, 37, 71, 0.09)',
  /** The edge of a field, or a switch that is off. */
  outline: '#8493A6',
  pressed: 'rgba(12, 37, 71, 0.06)',
  scrim: 'rgba(10, 25, 54, 0.45)',
};

export type Colors = typeof light;
export type Appearance = 'light' | 'dark';

const dark: Colors = {
  page: '#0A1936',
  card: '#112A4E',
  inset: '#0B1F3E',
  floating: '#1A355C',
  heading: '#FFFFFF',
  body: '#D9E3F0',
  muted: '#A9B9CE',
  accent: '#8ADBDF',
  accentBright: '#B0ECEC',
  accentTint: '#1C4A66',
  onAccent: '#0A1936',
  caution: '#FFC978',
  cautionTint: '#3D3320',
  danger: '#FFA59C',
  dangerTint: '#47253A',
  star: '#FFC94D',
  divider: 'rgba(255, 255, 255, 0.12)',
  outline: '#6F84A3',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(2, 8, 20, 0.65)',
};

export const COLORS: Record<Appearance, Colors> = { light, dark };
