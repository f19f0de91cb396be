// Says what became of a paste.
import { compact } from 'es-toolkit';
import type { LeftOut, Refusal } from './paste';

const MOST_NAMED = 5;

export const countNotams = (count: number): string => `${count} ${count === 1 ? 'NOTAM' : 'NOTAMs'}`;

export function nameSome(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function describeElsewhere({ elsewhere, otherPlaces }: LeftOut): string | null {
  if (elsewhere === 0) return null;
  const places = otherPlaces.length === 1 ? 'another place' : 'other places';
  return `${elsewhere} ${elsewhere === 1 ? 'was' : 'were'} for ${places} (${nameSome(otherPlaces)}).`;
}

export function describeRefusal(refusal: Refusal, icao: string): string {
  if (refusal.refused === 'tooLarge') return `That text is over 1 MB. Paste only the part for ${icao}.`;
  const { elsewhere, unreadable } = refusal.leftOut;
  const noneHere = refusal.refused === 'noneHere';
  if (noneHere && elsewhere + unreadable.length === 0)
    return 'No NOTAMs found in this text. Copy them raw, in ICAO or FAA format, each with its number.';
  return compact([
    noneHere ? `None read for ${icao}.` : `This text only cancels NOTAMs for ${icao}: paste its whole list.`,
    describeElsewhere(refusal.leftOut),
    unreadable.length > 0 && `${unreadable.length} could not be read (${nameSome(unreadable)}).`,
    'Nothing was changed.',
  ]).join(' ');
}
