import { getContrast } from 'color2k';
import { expect, test } from 'vitest';
import { COLORS } from '../../../theme/colors';

const ON_ANY_SURFACE = ['heading', 'body', 'muted', 'accent', 'caution', 'danger'];
const INKS_BY_GROUND = {
  page: ON_ANY_SURFACE,
  card: ON_ANY_SURFACE,
  inset: ON_ANY_SURFACE,
  floating: ON_ANY_SURFACE,
  accent: ['onAccent'],
  accentBright: ['onAccent'],
  accentTint: ['accent', 'body'],
  cautionTint: ['caution', 'body', 'accent'],
  dangerTint: ['danger', 'body', 'accent'],
};

test.each(Object.entries(COLORS))('all %s text has a contrast of 4.5:1', (_, colors) => {
  const faint = Object.entries(INKS_BY_GROUND).flatMap(([ground, inks]) =>
    inks.filter((ink) => getContrast(colors[ink], colors[ground]) < 4.5).map((ink) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
