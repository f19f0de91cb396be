// Turns a pasted briefing into one airport's NOTAMs, or says why it cannot.
import { omit, partition, uniq } from 'es-toolkit';
import type { Notice } from './read/notice';
import { readBulletin } from './read/readBulletin';
import type { Notam } from './types';

/** 1 MB, since NOTAMs are written in characters of one byte. */
export const MAX_PASTE_LENGTH = 1_000_000;

/** What a pasted text held beside this airport's NOTAMs. */
export interface LeftOut {
  /** How many NOTAMs were for other places. */
  elsewhere: number;
  otherPlaces: string[];
  /** How each NOTAM that could not be read begins. */
  unreadable: string[];
}

export interface Paste {
  pastedAt: number;
  notams: Notam[];
  leftOut: LeftOut;
}

export type Refusal =
  { refused: 'tooLarge' } | { refused: 'noneHere' | 'onlyCancellations'; leftOut: LeftOut };

/** A NOTAM that another replaces or cancels is over when that one starts. */
function endedBy(notice: Notice, later: Notice | undefined): Notice {
  if (!later?.ends || later.number === notice.number) return notice;
  const firmEnd = notice.estimatedEnd ? null : notice.validTo;
  return {
    ...notice,
    validTo: Math.min(firmEnd ?? Infinity, later.validFrom),
    permanent: false,
    estimatedEnd: false,
    text: `${notice.text}\n${later.ends.how} by ${later.number}`,
  };
}

/** `locations` are all the codes under which NOTAMs name the airport. */
export function readPaste(
  text: string,
  { icao, locations }: { icao: string; locations: readonly string[] },
  pastedAt: number,
): Paste | Refusal {
  if (text.length > MAX_PASTE_LENGTH) return { refused: 'tooLarge' };
  const { notices, unreadable } = readBulletin(text);
  const [here, others] = partition(notices, (notice) =>
    notice.locations.some((code) => locations.includes(code)),
  );
  const otherPlaces = uniq(others.flatMap((notice) => notice.locations));
  const leftOut = { elsewhere: others.length, otherPlaces, unreadable };
  if (here.length === 0) return { refused: 'noneHere', leftOut };
  if (here.every(({ ends }) => ends?.how === 'Cancelled')) return { refused: 'onlyCancellations', leftOut };

  const successors = new Map(here.map((notice) => [notice.ends?.number, notice]));
  const notams = here.map((notice, index) => {
    const fields = omit(endedBy(notice, successors.get(notice.number)), ['locations', 'ends']);
    // The parts of a long NOTAM share its number.
    return { ...fields, id: `${icao} pasted ${index}`, icao, fetchedAt: pastedAt };
  });
  return { pastedAt, notams, leftOut };
}
