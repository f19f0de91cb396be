// The user's flight category rules.
import {
  type CategoryRule,
  type CategoryRules,
  FLIGHT_CATEGORIES,
  STANDARD_RULES,
} from '../../category/rules';
import type { SqlDatabase } from '../sql';

export async function readRules(db: SqlDatabase): Promise<CategoryRules> {
  const rows = await db.all<CategoryRule & { category: string }>('SELECT * FROM category_rule');
  const stored = Object.fromEntries(rows.map(({ category, ...rule }) => [category, rule]));
  return FLIGHT_CATEGORIES.every((category) => category in stored)
    ? (stored as CategoryRules)
    : STANDARD_RULES;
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
