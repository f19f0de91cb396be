// Reads every NOTAM in a pasted text, for whatever place.
import { uniqBy } from 'es-toolkit';
import { readFaa } from './faa';
import { readIcao } from './icao';
import type { Notice } from './notice';
import { splitBulletin } from './split';

const OPENING_LENGTH = 32;

interface Bulletin {
  /** In the order written. One that a briefing repeats is here once. */
  notices: Notice[];
  /** How each NOTAM that could not be read begins, so that the user can find it. */
  unreadable: string[];
}

const openingOf = (text: string): string => text.slice(0, OPENING_LENGTH).split('\n')[0]!.trim();

export function readBulletin(text: string): Bulletin {
  const notices: Notice[] = [];
  const unreadable: string[] = [];
  // Backwards, since a title is known by the NOTAM under it.
  for (const piece of splitBulletin(text).reverse()) {
    const nextPlaces = notices.at(-1)?.locations ?? [];
    const notice = readFaa(piece, nextPlaces) ?? readIcao(piece, nextPlaces);
    if (notice) notices.push(notice);
    else unreadable.push(openingOf(piece.text));
  }
  return {
    notices: uniqBy(notices.reverse(), (notice) => JSON.stringify(notice)),
    unreadable: unreadable.reverse(),
  };
}
