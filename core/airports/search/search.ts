// Finds airports by whatever someone calls them.
import type { SqlDatabase } from '../../storage/sql';
import { foldCode, foldWords } from './fold';
import { rankMatches, type SearchMatch } from './ranking';
import { closeSpellings } from './spelling';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const PAGE_SIZE = 30;
export const TYPING_PAUSE_MS = 250;

/** Words that people add to a name that lacks them: "gatwick international", "airports in peru". */
const FILLER =
  /^(air(port|field|strip|base)s?|aero(drome|porto?|puerto)|flug(hafen|platz)|international|intl|regional|municipal|field|city|metar|taf|weather|the|and|in|at|of|near)$/;

export interface SearchResult {
  /** Best first. Where there are `spellings`, these are the matches of the first of them. */
  matches: SearchMatch[];
  hasMore: boolean;
  /** What the matches were found by: the query, or what it was mended to. */
  matchedText: string;
  /** Close spellings that do match, when the query itself matches nothing. */
  spellings: string[];
}

export const isSearchable = (text: string): boolean => text.trim().length >= MIN_QUERY_LENGTH;

/** Reads the text that searches scan into SQLite's cache, so that the first is as quick as the rest. */
export const warmSearch = (db: SqlDatabase): Promise<unknown> => db.all('SELECT count(*) FROM search');

export async function searchAirports(
  db: SqlDatabase,
  text: string,
  limit = PAGE_SIZE,
): Promise<SearchResult> {
  if (text.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`A search takes at most ${MAX_QUERY_LENGTH} characters.`);
  }
  const find = async (matchedText: string): Promise<SearchResult> => {
    const found = isSearchable(foldCode(matchedText)) ? await rankMatches(db, matchedText, limit + 1) : [];
    return { matches: found.slice(0, limit), hasMore: found.length > limit, matchedText, spellings: [] };
  };

  const asTyped = await find(text);
  if (asTyped.matches.length) return asTyped;

  const words = foldWords(text);
  const telling = words.filter((word) => !FILLER.test(word));
  if (telling.length < words.length) {
    const withoutFiller = await find(telling.join(' '));
    if (withoutFiller.matches.length) return withoutFiller;
  }

  for (const equallyClose of await closeSpellings(db, telling)) {
    const offered = (await Promise.all(equallyClose.map(find))).filter(({ matches }) => matches.length);
    if (offered[0]) return { ...offered[0], spellings: offered.map(({ matchedText }) => matchedText) };
  }
  return asTyped;
}
