import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  draftRules,
  fieldText,
  leaveField,
  openDraft,
  pickColors,
  raiseVfr,
  typeIn,
} from '../../../core/category/editor/draft';
import { draftFaults, shownFaults } from '../../../core/category/editor/faults';
import { hasValidLimits, limitOf, MEASURES } from '../../../core/category/limits';
import { presetOf, PRESETS } from '../../../core/category/presets';
import { rate } from '../../../core/category/rate';
import { FLIGHT_CATEGORIES, STANDARD_RULES } from '../../../core/category/rules';
import { SWATCHES } from '../../../core/category/swatches';
import { metar } from '../reports/builders';
import { anyRules, anyUnits, IMPERIAL, METRIC, rulesOf } from './builders';

const FIELDS = FLIGHT_CATEGORIES.flatMap((category) => MEASURES.map((measure) => ({ category, measure })));
const field = (name) => FIELDS.find(({ category, measure }) => name === `${category} ${measure}`);
/** Types in each field in turn, and leaves it. */
const edited = (texts, draft = openDraft(STANDARD_RULES)) =>
  Object.entries(texts).reduce(
    (current, [name, text]) => leaveField(typeIn(current, field(name), text)),
    draft,
  );
const ceilings = (draft) =>
  Object.values(draftRules(draft, IMPERIAL)).map(({ minCeilingFt }) => minCeilingFt);
const said = (faults) => faults.map(({ category, message }) => `${category}: ${message}`);

describe('opening and saving', () => {
  it('changes nothing in any unit, even where fields are retyped as they stood', () => {
    fc.assert(
      fc.property(anyRules, anyUnits, fc.shuffledSubarray(FIELDS), (rules, units, retyped) => {
        const draft = retyped.reduce(
          (current, each) => typeIn(current, each, ` ${fieldText(current, each, units)}`),
          openDraft(rules),
        );
        expect(draftFaults(draft, units)).toEqual([]);
        expect(draftRules(draft, units)).toEqual(rules);
      }),
      { numRuns: 500 },
    );
  });

  it('keeps the exact value of every field but the one changed', () => {
    expect(draftRules(edited({ 'IFR ceiling': '450' }), METRIC)).toEqual(
      rulesOf({ ceilings: [3000, 3000, 1476, 500] }),
    );
  });

  it('is allowed only for valid rules, whatever was typed', () => {
    const text = fc.oneof(fc.nat(12).map(String), fc.nat(7000).map(String), fc.constantFrom('', 'x', '1/2'));
    fc.assert(
      fc.property(
        anyRules,
        anyUnits,
        fc.array(fc.tuple(fc.constantFrom(...FIELDS), text), { maxLength: 4 }),
        (rules, units, edits) => {
          const draft = edits.reduce((current, edit) => typeIn(current, ...edit), openDraft(rules));
          expect(draftFaults(draft, units).length > 0 || hasValidLimits(draftRules(draft, units))).toBe(true);
          expect(shownFaults(leaveField(draft), units)).toEqual(draftFaults(draft, units));
          expect(draftRules(leaveField(draft), units)).toEqual(draftRules(draft, units));
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('VFR and MVFR', () => {
  it.each([
    ['a raised VFR carries MVFR', { 'VFR ceiling': '5000' }, [5000, 5000]],
    ['a lowered VFR carries MVFR', { 'VFR ceiling': '2000' }, [2000, 2000]],
    ['a lowered MVFR carries VFR', { 'MVFR ceiling': '2000' }, [2000, 2000]],
    ['a raised MVFR carries nothing', { 'MVFR ceiling': '4000' }, [3000, 4000]],
    ['a typed MVFR stays', { 'MVFR ceiling': '2500', 'VFR ceiling': '5000' }, [5000, 2500]],
    ['a typed VFR stays', { 'VFR ceiling': '5000', 'MVFR ceiling': '2500' }, [5000, 2500]],
    ['visibility carries no ceiling', { 'VFR visibility': '8' }, [3000, 3000]],
  ])('%s', (_, texts, top) => expect(ceilings(edited(texts))).toEqual([...top, 1000, 500]));

  it('meet again when MVFR is lowered, though they were saved apart', () => {
    const apart = openDraft(rulesOf({ ceilings: [5000, 3000, 1000, 500] }));
    expect(ceilings(edited({ 'MVFR ceiling': '2500' }, apart))).toEqual([2500, 2500, 1000, 500]);
  });

  it('follow a slip and its correction together', () => {
    expect(ceilings(edited({ 'MVFR ceiling': '2000' }, edited({ 'MVFR ceiling': '200' })))).toEqual([
      2000, 2000, 1000, 500,
    ]);
  });

  it('show the carried figure when the field is left, and save it either way', () => {
    const typing = typeIn(openDraft(STANDARD_RULES), field('VFR ceiling'), '4000');
    expect(fieldText(typing, field('MVFR ceiling'), IMPERIAL)).toBe('3,000');
    expect(fieldText(leaveField(typing), field('MVFR ceiling'), IMPERIAL)).toBe('4,000');
    expect(ceilings(typing)).toEqual([4000, 4000, 1000, 500]);
  });

  it('meet again in one tap, which keeps other edits', () => {
    const above = edited({ 'IFR ceiling': '700', 'MVFR ceiling': '4000' });
    const [fault] = draftFaults(above, IMPERIAL);
    const raised = raiseVfr(above, fault.raiseVfr, IMPERIAL);
    expect(draftFaults(raised, IMPERIAL)).toEqual([]);
    expect(ceilings(raised)).toEqual([4000, 4000, 700, 500]);
    expect(ceilings(edited({ 'VFR ceiling': '3500' }, raised))).toEqual([3500, 3500, 700, 500]);
  });
});

describe('a fault', () => {
  it.each([
    [{ 'MVFR ceiling': '3001' }, ['MVFR: Ceiling must not be above VFR’s 3,000 ft.']],
    [{ 'IFR ceiling': '3000' }, ['IFR: Ceiling must be below MVFR’s 3,000 ft.']],
    [{ 'IFR ceiling': '2999' }, []],
    [{ 'IFR ceiling': '500' }, ['IFR: Ceiling must be above LIFR’s 500 ft.']],
    [{ 'IFR ceiling': '501' }, []],
    [{ 'LIFR visibility': '3' }, ['LIFR: Visibility must be below IFR’s 3 SM.']],
    [{ 'MVFR visibility': '2' }, ['MVFR: Visibility must be above IFR’s 3 SM.']],
    [{ 'VFR ceiling': '900' }, ['VFR: Ceiling must be above IFR’s 1,000 ft.']],
    [{ 'LIFR ceiling': '800', 'IFR ceiling': '700' }, ['IFR: Ceiling must be above LIFR’s 800 ft.']],
    [{ 'IFR ceiling': '700', 'LIFR ceiling': '800' }, ['LIFR: Ceiling must be below IFR’s 700 ft.']],
    [{ 'IFR ceiling': 'x', 'LIFR ceiling': '1200' }, ['IFR: Ceiling must be a number, such as 1,500.']],
    [
      { 'LIFR ceiling': '-5', 'VFR visibility': '11' },
      ['VFR: Visibility must be 0–10 SM.', 'LIFR: Ceiling must be 0–20,000 ft.'],
    ],
  ])('of %j is %j', (texts, messages) =>
    expect(said(draftFaults(edited(texts), IMPERIAL))).toEqual(messages),
  );

  it('is told in the user’s units', () => {
    expect(said(draftFaults(edited({ 'LIFR ceiling': '305', 'LIFR visibility': '5' }), METRIC))).toEqual([
      'LIFR: Ceiling must be below IFR’s 305 m.',
      'LIFR: Visibility must be below IFR’s 4.828 km.',
    ]);
  });

  it('of a shared colour is on the row that took it, until either moves on', () => {
    const shared = pickColors(openDraft(STANDARD_RULES), { VFR: SWATCHES.red });
    expect(said(shownFaults(shared, IMPERIAL))).toEqual([
      'VFR: IFR already has this colour. Give each its own.',
    ]);
    expect(draftFaults(pickColors(shared, { IFR: SWATCHES.green }), IMPERIAL)).toEqual([]);
  });

  it('shows once the field is left, and goes while it is being mended', () => {
    const typing = typeIn(openDraft(STANDARD_RULES), field('IFR ceiling'), '7');
    expect(shownFaults(typing, IMPERIAL)).toEqual([]);
    expect(shownFaults(leaveField(typing), IMPERIAL)).toHaveLength(1);
    expect(shownFaults(typeIn(leaveField(typing), field('IFR ceiling'), '700'), IMPERIAL)).toEqual([]);
  });
});

describe('presets', () => {
  it.each(PRESETS)('$name is valid, and is recognised', (preset) => {
    expect(draftFaults(openDraft(preset.rules), METRIC)).toEqual([]);
    expect(presetOf(structuredClone(preset.rules))).toBe(preset);
  });

  it.each(PRESETS)('$name is nowhere laxer than the standard', ({ rules }) => {
    for (const { category, measure } of FIELDS)
      expect(limitOf(rules, category, measure)).toBeGreaterThanOrEqual(
        limitOf(STANDARD_RULES, category, measure),
      );
  });

  it('draw the European IFR line at 1,500 ft and 5 km', () => {
    const { rules } = PRESETS.find(({ name }) => name === 'European');
    const categories = ['5000 BKN015', '4900 BKN015', '5000 BKN014'].map(
      (groups) => rate(metar(`24010KT ${groups}`), rules).category,
    );
    expect(categories).toEqual(['MVFR', 'IFR', 'IFR']);
  });
});
