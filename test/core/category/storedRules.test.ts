import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COLOR_BLIND_PALETTE, withPalette } from '../../../core/category/presets';
import { STANDARD_RULES } from '../../../core/category/rules';
import { migrate } from '../../../core/storage/migrate';
import { readRules, writeRules } from '../../../core/storage/user/categoryRules';
import { USER_MIGRATIONS } from '../../../core/storage/user/userSchema';
import { openNodeDatabase } from '../../stand-ins/nodeDatabase';
import { anyRules, rulesOf } from './builders';

const OWN_LIMITS = rulesOf({ ceilings: [4000, 4000, 700, 300] });
const OWN_COLORS = withPalette(STANDARD_RULES, COLOR_BLIND_PALETTE);
const OWN_RULES = withPalette(OWN_LIMITS, COLOR_BLIND_PALETTE);

async function holding(rules) {
  const db = openNodeDatabase();
  await migrate(db, USER_MIGRATIONS);
  await writeRules(db, rules);
  return db;
}

describe('stored rules', () => {
  it('read back exactly', async () => {
    await fc.assert(
      fc.asyncProperty(
        anyRules,
        async (rules) => void expect(await readRules(await holding(rules))).toEqual(rules),
      ),
    );
  });

  it('all stay as they were when the last of four cannot be written', async () => {
    const db = await holding(OWN_RULES);
    await expect(writeRules(db, rulesOf({ ceilings: [9000, 9000, 2000, null] }))).rejects.toThrow();
    expect(await readRules(db)).toEqual(OWN_RULES);
  });

  it.each([
    ['minCeilingFt = 9000', OWN_COLORS],
    ["minCeilingFt = 'low'", OWN_COLORS],
    ['minVisibilitySm = -1', OWN_COLORS],
    ["color = '#000000'", OWN_LIMITS],
    [`color = '${COLOR_BLIND_PALETTE.VFR}'`, OWN_LIMITS],
    ["category = 'SVFR'", STANDARD_RULES],
  ])('keep only what is still valid after %s', async (damage, expected) => {
    const db = await holding(OWN_RULES);
    await db.run(`UPDATE category_rule SET ${damage} WHERE category = 'IFR'`);
    expect(await readRules(db)).toEqual(expected);
  });
});
