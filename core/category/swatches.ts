// The colours that a category can take.
export const SWATCHES = {
  green: '#15873F',
  lime: '#9CCB3B',
  teal: '#12A89D',
  sky: '#62BDF2',
  blue: '#2B5BF0',
  violet: '#8B4FE0',
  magenta: '#C81FB4',
  pink: '#F590B8',
  red: '#DC2A2A',
  orange: '#F28A1F',
  yellow: '#F5D631',
  brown: '#96633A',
} as const;

export type SwatchName = keyof typeof SWATCHES;
export type SwatchColor = (typeof SWATCHES)[SwatchName];

/** No swatch is grey, so grey always means that there is nothing to rate. */
export const NO_DATA_COLOR = '#8793A3';

export type CategoryColor = SwatchColor | typeof NO_DATA_COLOR;
