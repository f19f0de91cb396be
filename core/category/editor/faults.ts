// What stops a draft from being saved, on the row at fault and in the user's units.
import { sortBy, upperFirst } from 'es-toolkit';
import { limitOf, type Measure, MEASURES, type Neighbours, othersOfSameColor, outOfOrder } from '../limits';
import { type CategoryRules, FLIGHT_CATEGORIES, type FlightCategory, SEVERITY } from '../rules';
import { asLastLeft, type Draft, draftRules, readEntry, typingOrder } from './draft';
import type { FieldUnit, FieldUnits } from './fieldUnits';

const PARTS = [...MEASURES, 'color'] as const;

export interface Fault {
  category: FlightCategory;
  part: (typeof PARTS)[number];
  message: string;
  /** The measure in which raising VFR to MVFR mends it. */
  raiseVfr?: Measure;
}

function unreadable(draft: Draft, units: FieldUnits): Fault[] {
  return draft.entries.flatMap((entry) => {
    const reading = readEntry(draft, entry, units);
    if ('value' in reading) return [];
    return {
      category: entry.category,
      part: entry.measure,
      message: `${upperFirst(entry.measure)} ${reading.fault}.`,
    };
  });
}

/** Of two limits in the wrong order, the one typed last is at fault. MVFR above VFR is always MVFR's. */
function misordered(
  draft: Draft,
  rules: CategoryRules,
  { better, worse, mayMeet }: Neighbours,
  unit: FieldUnit,
): Fault {
  const { measure } = unit;
  const order = (category: FlightCategory): number => typingOrder(draft, { category, measure });
  const fault = (category: FlightCategory, demand: string, other: FlightCategory): Fault => ({
    category,
    part: measure,
    message: `${upperFirst(measure)} must ${demand} ${other}’s ${unit.write(limitOf(rules, other, measure))} ${unit.symbol}.`,
  });
  if (mayMeet) return { ...fault(worse, 'not be above', better), raiseVfr: measure };
  const carried =
    order(better) < 0 && limitOf(rules, better, measure) !== limitOf(draft.filled, better, measure);
  const mover = carried ? 'VFR' : better;
  return order(mover) > order(worse) ? fault(mover, 'be above', worse) : fault(worse, 'be below', better);
}

/** The category that had a colour first keeps it. */
function sharedColors({ filled, recolored }: Draft): Fault[] {
  return FLIGHT_CATEGORIES.flatMap((category) => {
    const owner = othersOfSameColor(filled, category).find(
      (other) => recolored.indexOf(other) <= recolored.indexOf(category),
    );
    return owner
      ? { category, part: 'color', message: `${owner} already has this colour. Give each its own.` }
      : [];
  });
}

const hasFault = (faults: Fault[], category: FlightCategory, part: Fault['part']): boolean =>
  faults.some((fault) => fault.category === category && fault.part === part);

/** From the top of the form down. With none, the draft's rules are valid. */
export function draftFaults(draft: Draft, units: FieldUnits): Fault[] {
  const rules = draftRules(draft, units);
  const unread = unreadable(draft, units);
  const wrongOrder = MEASURES.flatMap((measure) =>
    outOfOrder(rules, measure)
      .filter(({ better, worse }) => !hasFault(unread, better, measure) && !hasFault(unread, worse, measure))
      .map((pair) => misordered(draft, rules, pair, units[measure])),
  );
  return sortBy(
    [...unread, ...wrongOrder, ...sharedColors(draft)],
    [({ category }) => SEVERITY[category], ({ part }) => PARTS.indexOf(part)],
  );
}

/** A half-typed number is not scolded: a fault shows once its field is left, and goes as soon as it is mended. */
export function shownFaults(draft: Draft, units: FieldUnits): Fault[] {
  const whenLeft = draftFaults(asLastLeft(draft), units);
  return draftFaults(draft, units).filter(({ category, part }) => hasFault(whenLeft, category, part));
}
