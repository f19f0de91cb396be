// Places a TAF's sections in time, cautiously where a time is garbled or impossible.
import type { TafPeriod, TafReport } from '../types';
import { resolveTime } from './resolveTime';
import type { Section } from './tafSections';

export type Validity = Pick<TafReport, 'validFrom' | 'validTo'>;

export interface Timing extends Pick<TafPeriod, 'change' | 'from' | 'to'> {
  section: Section;
}

export const isLasting = ({ change }: Pick<TafPeriod, 'change'>): boolean =>
  change === 'FM' || change === 'BECMG';

function writtenTiming(section: Section, { validFrom, validTo }: Validity): Timing | null {
  const from = section.from && resolveTime(section.from, validFrom);
  // An FM from before the TAF began has the wrong day, and must not replace the opening weather.
  if (from === null || (section.change === 'FM' && from < validFrom)) return null;
  const end = section.to && resolveTime(section.to, from);
  const to = end !== null && end >= from ? end : Math.max(from, validTo);
  return { section, change: section.change, from, to };
}

/**
 * A section without a usable time gets the widest window that its place in the text allows. An FM then turns into a
 * BECMG, so that the worse side prevails for as long as the doubt lasts.
 */
export function timingsOf(sections: Section[], validity: Validity): Timing[] {
  let earliest = validity.validFrom;
  let previousFrom = earliest;
  let inDoubt: Timing[] = [];
  return sections.map((section) => {
    const written = writtenTiming(section, validity);
    const change = isLasting(section) ? 'BECMG' : section.change;
    const timing = written ?? {
      section,
      change,
      from: Math.min(earliest, previousFrom),
      to: validity.validTo,
    };
    previousFrom = Math.max(validity.validFrom, timing.from);
    if (!isLasting(section)) return timing;
    if (!written) inDoubt.push(timing);
    else if (written.from > earliest && written.from < validity.validTo) {
      earliest = written.from;
      for (const doubtful of inDoubt) doubtful.to = earliest;
      inDoubt = [];
    }
    return timing;
  });
}
