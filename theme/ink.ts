// Picks readable text for a coloured ground, whatever the appearance.
import { getContrast } from 'color2k';
import { memoize } from 'es-toolkit';
import { COLORS } from './colors';

const { heading: WHITE, page: NAVY } = COLORS.dark;

export const inkOn: (ground: string) => string = memoize((ground: string) =>
  getContrast(WHITE, ground) >= getContrast(NAVY, ground) ? WHITE : NAVY,
);
