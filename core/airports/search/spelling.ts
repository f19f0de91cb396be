// Close spellings of a query, from the words that airports and their places are named with.
import levenshtein from 'damerau-levenshtein';
import { range, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { SqlDatabase } from '../../storage/sql';
import { joinSql, sql } from './fragment';

/** The words that the `word` table holds, and that can be corrected. */
export const SPELLABLE = /^[a-z]{3,}$/;
const TWO_SLIPS_FROM_LETTERS = 6;
const MAX_WORDS = 5;
const CANDIDATES_PER_WORD = 40;
const MAX_SPELLINGS = 6;
const MAX_EQUALLY_CLOSE = 3;

interface Spelling {
  text: string;
  slips: number;
  /** The rank of the most important airport that has the word. For several words, the worst of these. */
  rank: number;
}

/** One bit for each letter of the alphabet that the word holds. */
export const letterBits = (word: string): number =>
  [...word].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) - 'a'.charCodeAt(0))), 0);

/** SQLite sifts the words by their letters and pairs of letters, so that few edit distances are left to work out. */
async function closeWords(db: SqlDatabase, typed: string): Promise<Spelling[]> {
  if (!SPELLABLE.test(typed)) return [{ text: typed, slips: 0, rank: 0 }];
  const maxSlips = typed.length < TWO_SLIPS_FROM_LETTERS ? 1 : 2;
  const bits = letterBits(typed);
  const pairs = range(typed.length + 1).map((index) => ` ${typed} `.slice(index, index + 2));
  // A slip adds at most one letter and removes at most one, and x & (x - 1) clears one bit.
  const few = [sql`(letters & ~${bits})`, sql`(${bits} & ~letters)`].map(
    (difference) => sql`${range(maxSlips).reduce((x) => sql`(${x} & (${x} - 1))`, difference)} = 0`,
  );
  const sharedPairs = joinSql(
    pairs.map((pair) => sql`instr(' ' || word || ' ', ${pair}) > 0`),
    '+',
  );
  const query = sql`
    SELECT word, rank FROM word
    WHERE length BETWEEN ${typed.length - maxSlips} AND ${typed.length + maxSlips} AND ${joinSql(few, 'AND')}
    ORDER BY ${sharedPairs} + 2 * (letters = ${bits}) DESC, rank LIMIT ${CANDIDATES_PER_WORD}`;
  const rows = await db.all<{ word: string; rank: number }>(query.text, query.params);
  return rows
    .map(({ word, rank }) => ({ text: word, slips: levenshtein(typed, word).steps, rank }))
    .filter(({ slips }) => slips <= maxSlips);
}

/**
 * Groups of equally close spellings, closest first, and within each the better known first.
 * Whether a spelling's words occur together is for the caller to find.
 */
export async function closeSpellings(db: SqlDatabase, words: readonly string[]): Promise<string[][]> {
  if (words.length > MAX_WORDS) return [];
  const choices = await Promise.all(words.map((word) => closeWords(db, word)));
  // The last word may be right but unfinished.
  choices.at(-1)?.push({ text: words.at(-1)!, slips: 0.5, rank: 0 });

  let spellings: Spelling[] = [{ text: '', slips: 0, rank: 0 }];
  for (const choice of choices) {
    const longer = spellings.flatMap((head) =>
      choice.map((next) => ({
        text: `${head.text} ${next.text}`.trim(),
        slips: head.slips + next.slips,
        rank: Math.max(head.rank, next.rank),
      })),
    );
    spellings = uniqBy(sortBy(longer, ['slips', 'rank']), ({ text }) => text).slice(0, MAX_SPELLINGS);
  }
  const mended = spellings.filter(({ slips }) => slips >= 1);
  return uniq(mended.map(({ slips }) => slips)).map((count) =>
    mended.flatMap(({ text, slips }) => (slips === count ? text : [])).slice(0, MAX_EQUALLY_CLOSE),
  );
}
