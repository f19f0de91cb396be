// The editor's form as a value: the rules that it was filled with, and what has been typed over them.
import { isEqual } from 'es-toolkit';
import { limitOf, type Measure, MEASURES, withLimit } from '../limits';
import { type Palette, withPalette } from '../presets';
import { type CategoryRules, FLIGHT_CATEGORIES, type FlightCategory } from '../rules';
import { type FieldUnits, readLimit } from './fieldUnits';
import type { Reading } from './readNumber';

export interface Field {
  category: FlightCategory;
  measure: Measure;
}

interface Entry extends Field {
  text: string;
}

export interface Draft {
  /** A field that has not been typed in keeps its exact value from here, however it is rounded on screen. */
  filled: CategoryRules;
  /** The fields that have been typed in, the latest last. */
  entries: readonly Entry[];
  /** The same, as they stood when a field was last left. */
  leftEntries: readonly Entry[];
  /** The categories whose colour has been picked, the latest last. */
  recolored: readonly FlightCategory[];
}

export const openDraft = (filled: CategoryRules): Draft => ({
  filled,
  entries: [],
  leftEntries: [],
  recolored: [],
});

const isIn =
  ({ category, measure }: Field) =>
  (entry: Entry): boolean =>
    entry.category === category && entry.measure === measure;

/** Higher for a field typed in later, and -1 for an untouched one. */
export const typingOrder = ({ entries }: Draft, field: Field): number => entries.findIndex(isIn(field));

export function typeIn(draft: Draft, field: Field, text: string): Draft {
  return { ...draft, entries: [...draft.entries.filter((entry) => !isIn(field)(entry)), { ...field, text }] };
}

export const leaveField = (draft: Draft): Draft => ({ ...draft, leftEntries: draft.entries });

/** Without what is still being typed. */
export const asLastLeft = (draft: Draft): Draft => ({ ...draft, entries: draft.leftEntries });

export function pickColors(draft: Draft, palette: Partial<Palette>): Draft {
  return {
    ...draft,
    filled: withPalette(draft.filled, palette),
    recolored: [
      ...draft.recolored.filter((category) => !palette[category]),
      ...FLIGHT_CATEGORIES.filter((category) => palette[category]),
    ],
  };
}

/** A figure that the form was filled with stands for that exact value: 3.11 SM typed over 5 km is still 5 km. */
export function readEntry({ filled }: Draft, { category, measure, text }: Entry, units: FieldUnits): Reading {
  const unit = units[measure];
  const reading = readLimit(text, unit);
  if ('fault' in reading) return reading;
  const alike = [category, ...FLIGHT_CATEGORIES]
    .map((name) => limitOf(filled, name, measure))
    .find((limit) => isEqual(readLimit(unit.write(limit), unit), reading));
  return { value: alike ?? reading.value };
}

/** A changed VFR carries an untouched MVFR along, and a lowered MVFR an untouched VFR. */
function carryAlong(draft: Draft, rules: CategoryRules, measure: Measure): CategoryRules {
  const untouched = (category: FlightCategory): boolean => typingOrder(draft, { category, measure }) < 0;
  const limit = (category: FlightCategory): number => limitOf(rules, category, measure);
  const rise = (category: FlightCategory): number =>
    limit(category) - limitOf(draft.filled, category, measure);
  if (rise('VFR') !== 0 && untouched('MVFR')) return withLimit(rules, 'MVFR', measure, limit('VFR'));
  if (rise('MVFR') < 0 && untouched('VFR')) return withLimit(rules, 'VFR', measure, limit('MVFR'));
  return rules;
}

/** The rules that the form stands for, valid or not. A field that cannot be read counts as it was filled. */
export function draftRules(draft: Draft, units: FieldUnits): CategoryRules {
  const typed = draft.entries.reduce((rules, entry) => {
    const reading = readEntry(draft, entry, units);
    return 'value' in reading ? withLimit(rules, entry.category, entry.measure, reading.value) : rules;
  }, draft.filled);
  return MEASURES.reduce((rules, measure) => carryAlong(draft, rules, measure), typed);
}

/** A carried field follows when the other is left, and not through each digit on the way. */
export function fieldText(draft: Draft, field: Field, units: FieldUnits): string {
  const { category, measure } = field;
  return (
    draft.entries.find(isIn(field))?.text ??
    units[measure].write(limitOf(draftRules(asLastLeft(draft), units), category, measure))
  );
}

/** Brings VFR's limit up to MVFR's. Both then count as untouched, so that they move together again. */
export function raiseVfr(draft: Draft, measure: Measure, units: FieldUnits): Draft {
  const limit = limitOf(draftRules(draft, units), 'MVFR', measure);
  const pair: FlightCategory[] = ['VFR', 'MVFR'];
  return leaveField({
    ...draft,
    filled: pair.reduce((rules, category) => withLimit(rules, category, measure, limit), draft.filled),
    entries: draft.entries.filter((entry) => entry.measure !== measure || !pair.includes(entry.category)),
  });
}
