// Starting points for the editor: three sets of limits, and a palette for colour blindness.
import { mapValues } from 'es-toolkit';
import { metresToSm } from '../units/convert';
import { sameLimits } from './limits';
import { type CategoryRules, type FlightCategory, STANDARD_RULES } from './rules';
import { type SwatchColor, SWATCHES } from './swatches';

type Line = [ceilingFt: number, visibilitySm: number];

function rulesAlong(VFR: Line, IFR: Line, LIFR: Line): CategoryRules {
  return mapValues({ VFR, MVFR: VFR, IFR, LIFR }, ([minCeilingFt, minVisibilitySm], category) => ({
    ...STANDARD_RULES[category],
    minCeilingFt,
    minVisibilitySm,
  }));
}

export interface Preset {
  name: string;
  rules: CategoryRules;
}

/** None is laxer than the standard: only a limit that the pilot has typed may make weather look better. */
export const PRESETS: readonly Preset[] = [
  { name: 'Standard', rules: STANDARD_RULES },
  { name: 'European', rules: rulesAlong([3000, 5], [1500, metresToSm(5000)], [500, 1]) },
  { name: 'Student', rules: rulesAlong([5000, 6], [2000, 5], [1000, 3]) },
];

export const presetOf = (rules: CategoryRules): Preset | null =>
  PRESETS.find((preset) => sameLimits(preset.rules, rules)) ?? null;

export type Palette = Record<FlightCategory, SwatchColor>;

/** Distinct from each other and from no-data grey under protanopia, deuteranopia and tritanopia. */
export const COLOR_BLIND_PALETTE: Palette = {
  VFR: SWATCHES.sky,
  MVFR: SWATCHES.yellow,
  IFR: SWATCHES.red,
  LIFR: SWATCHES.violet,
};

export const paletteOf = (rules: CategoryRules): Palette => mapValues(rules, ({ color }) => color);

export const withPalette = (rules: CategoryRules, palette: Partial<Palette>): CategoryRules =>
  mapValues(rules, (rule, category) => ({ ...rule, color: palette[category] ?? rule.color }));
