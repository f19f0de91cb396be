// Cloud View's paints. Heading and body text keep their contrast on every sky, on the mist and on the grass.
import type { Appearance } from './colors';
import { useAppearance } from './useTheme';

const light = {
  zenith: '#86BDEB',
  horizon: '#DDEEF9',
  /** For a sky that is old, murky or not known. */
  dullZenith: '#BCC5D0',
  dullHorizon: '#E4E8EC',
  cloudTop: '#FFFFFF',
  cloudBase: '#EEF3F9',
  /** The underside of a layer that makes a ceiling. */
  heavyBase: '#BCC8D8',
  cloudEdge: '#8BA3BF',
  stormTop: '#74849D',
  stormBase: '#36445E',
  onStorm: '#FFFFFF',
  mist: '#C9D1DB',
  grass: '#BCD5A8',
  runway: '#5A6779',
  runwayMarks: '#FFFFFF',
  building: '#5A6779',
  windows: '#DDEEF9',
};

type SkyColors = typeof light;

const dark: SkyColors = {
  zenith: '#0D2757',
  horizon: '#28568A',
  dullZenith: '#232E42',
  dullHorizon: '#414E63',
  cloudTop: '#E3EBF6',
  cloudBase: '#AEBFD6',
  heavyBase: '#7689A6',
  cloudEdge: '#E3EBF6',
  stormTop: '#7D8CA6',
  stormBase: '#37435C',
  onStorm: '#FFFFFF',
  mist: '#50617B',
  grass: '#173B38',
  runway: '#0B1A2E',
  runwayMarks: '#D9E3F0',
  building: '#0B1A2E',
  windows: '#FFC94D',
};

const SKY_COLORS: Record<Appearance, SkyColors> = { light, dark };

export const useSkyColors = (): SkyColors => SKY_COLORS[useAppearance()];
