// The colours that a category can take: mid-tones, so that each shows on the cards of both themes.
export const SWATCHES = {
  green: '#14863E',
  lime: '#86B81E',
  teal: '#0FA89C',
  sky: '#45BDFF',
  blue: '#2A6BF7',
  violet: '#7B4FDB',
  magenta: '#CF1FBA',
  pink: '#F585B2',
  red: '#E02828',
  orange: '#F5820F',
  yellow: '#DDB000',
  brown: '#93552B',
} as const;

type SwatchName = keyof typeof SWATCHES;
export type SwatchColor = (typeof SWATCHES)[SwatchName];

/** No swatch is grey, so grey always means that there is nothing to rate. */
export const NO_DATA_COLOR = '#8793A3';

export type CategoryColor = SwatchColor | typeof NO_DATA_COLOR;
