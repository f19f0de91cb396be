// Places a TAF's sections in time, cautiously where a time is garbled or impossible.
import type { TafPeriod, TafReport } from '../types';
import { resolveForecastTime } from './resolveTime';
import type { Section } from './tafSections';

export type Validity = Pick<TafReport, 'validFrom' | 'validTo'>;

export interface Timing extends Pick<TafPeriod, 'change' | 'from' | 'to'> {
  section: Section;
}

export const isLasting = ({ change }: Pick<TafPeriod, 'change'>): boolean =>
  change === 'FM' || change === 'BECMG';

function endOf(section: Section, from: number, validTo: number): number {
  const to = resolveForecastTime(section.to, from);
  return to !== null && to >= from ? to : Math.max(from, validTo);
}

function writtenTiming(section: Section, { validFrom, validTo }: Validity): Timing | null {
  const from = resolveForecastTime(section.from, validFrom);
  // An FM no later than the TAF's start has the wrong day, and must not replace the opening weather.
  if (from === null || (section.change === 'FM' && from <= validFrom)) return null;
  return { section, change: section.change, from, to: endOf(section, from, validTo) };
}

/**
 * A section without a usable time gets the widest window that its place in the text allows. An FM then turns into a
 * BECMG, so that the worse side prevails for as long as the doubt lasts.
 */
export function timingsOf(sections: Section[], validity: Validity): Timing[] {
  let earliest = validity.validFrom;
  let previousFrom = earliest;
  let inDoubt: Timing[] = [];
  return sections.map((section, index): Timing => {
    if (index === 0) return { section, change: 'FM', from: validity.validFrom, to: validity.validTo };
    const written = writtenTiming(section, validity);
    const change = isLasting(section) ? 'BECMG' : section.change;
    const from = Math.min(earliest, previousFrom);
    const timing = written ?? { section, change, from, to: endOf(section, from, validity.validTo) };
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
