import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  hsl,
  rgb,
  wcagContrast,
} from 'culori';
import { describe, expect, it } from 'vitest';
import { COLOR_BLIND_PALETTE, paletteOf } from '../../../core/category/presets';
import { STANDARD_RULES } from '../../../core/category/rules';
import { NO_DATA_COLOR, SWATCHES } from '../../../core/category/swatches';
import { COLORS } from '../../../theme/colors';
import { inkOn } from '../../../theme/ink';

const STANDARD_COLORS = Object.values(paletteOf(STANDARD_RULES));

/** In CIEDE2000, between the two most alike of these and no-data grey. */
function leastDifference(colors, see = (color) => color) {
  const seen = [...colors, NO_DATA_COLOR].map((color) => clampRgb(see(rgb(color))));
  return Math.min(
    ...seen.flatMap((one, index) => seen.slice(index + 1).map((other) => differenceCiede2000()(one, other))),
  );
}

describe('swatches', () => {
  it.each(Object.entries(SWATCHES))(
    '%s carries badge text, and shows on the cards of both themes',
    (_, color) => {
      expect(wcagContrast(inkOn(color), color)).toBeGreaterThanOrEqual(4.5);
      for (const { card } of Object.values(COLORS))
        expect(wcagContrast(color, card)).toBeGreaterThanOrEqual(STANDARD_COLORS.includes(color) ? 3 : 2);
    },
  );

  it('are well apart from each other and from grey', () => {
    expect(leastDifference(Object.values(SWATCHES))).toBeGreaterThan(12);
  });

  it('are green, blue, red and magenta by default', () => {
    expect(STANDARD_COLORS.map((color) => Math.round(hsl(color).h / 60) * 60)).toEqual([120, 240, 0, 300]);
  });
});

describe('the colour-blind palette', () => {
  it.each([
    ['protanopia', filterDeficiencyProt(1)],
    ['deuteranopia', filterDeficiencyDeuter(1)],
    ['tritanopia', filterDeficiencyTrit(1)],
    ['protanomaly', filterDeficiencyProt(0.6)],
    ['deuteranomaly', filterDeficiencyDeuter(0.6)],
  ])('stays distinct under %s', (_, see) => {
    expect(leastDifference(Object.values(COLOR_BLIND_PALETTE), see)).toBeGreaterThan(15);
  });
});
