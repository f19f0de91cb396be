// The user's flight category rules.
import { hasValidLimits, othersOfSameColor } from '../../category/limits';
import { paletteOf, withPalette } from '../../category/presets';
import {
  type CategoryRule,
  type CategoryRules,
  FLIGHT_CATEGORIES,
  STANDARD_RULES,
} from '../../category/rules';
import { SWATCHES } from '../../category/swatches';
import type { SqlDatabase } from '../sql';

const hasValidColors = (rules: CategoryRules): boolean =>
  FLIGHT_CATEGORIES.every(
    (category) =>
      Object.values(SWATCHES).includes(rules[category].color) &&
      othersOfSameColor(rules, category).length === 0,
  );

/** Invalid limits read as the standard ones, and so do invalid colours; the one does not cost the other. */
export async function readRules(db: SqlDatabase): Promise<CategoryRules> {
  const rows = await db.all<CategoryRule & { category: string }>(
    `SELECT * FROM category_rule WHERE category IN (${FLIGHT_CATEGORIES.map(() => '?').join()})`,
    FLIGHT_CATEGORIES,
  );
  if (rows.length < FLIGHT_CATEGORIES.length) return STANDARD_RULES;
  const stored = Object.fromEntries(rows.map(({ category, ...rule }) => [category, rule])) as CategoryRules;
  return withPalette(
    hasValidLimits(stored) ? stored : STANDARD_RULES,
    paletteOf(hasValidColors(stored) ? stored : STANDARD_RULES),
  );
}

/** One statement, so all four rules are saved or none. */
export async function writeRules(db: SqlDatabase, rules: CategoryRules): Promise<void> {
  await db.run(
    `INSERT OR REPLACE INTO category_rule VALUES ${FLIGHT_CATEGORIES.map(() => '(?, ?, ?, ?)').join()}`,
    FLIGHT_CATEGORIES.flatMap((category) => {
      const { minCeilingFt, minVisibilitySm, color } = rules[category];
      return [category, minCeilingFt, minVisibilitySm, color];
    }),
  );
}
