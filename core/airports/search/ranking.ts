// The one query that matches, ranks and limits a search, so that only a page of rows leaves SQLite.
//
// `search.text` lists an airport's folded phrases: "| london heathrow airport | london | LHR | england |".
// Those within `name_length` count as its name. Words in capitals match only when typed in full.
import { uniq } from 'es-toolkit';
import type { SqlDatabase } from '../../storage/sql';
import { CODE_KIND } from '../codeKinds';
import { AIRPORT_COLUMNS, type AirportRow, toAirport } from '../rows';
import type { Airport } from '../types';
import { foldCode, foldWords } from './fold';
import { Fragment, joinSql, sql } from './fragment';
import { signatureOf } from './signature';

export interface SearchMatch {
  airport: Airport;
  /** Its other codes and names, as the source writes them. */
  otherNames: string[];
}

/** A score adds a tier, tens for a smaller size and units for a looser match. The lowest wins. */
const TIER = {
  exactCode: 0,
  exactOtherCode: 100,
  codePrefix: 200,
  /** Several words, each whole. One word alone is too often unfinished: "heath" is not Barkston Heath. */
  nameWords: 300,
  /** A large airport's region of several words. It follows the medium airports of that name: Santa Fe. */
  joinedWords: 315,
  nameStart: 400,
  nameMiddle: 500,
  placeStart: 600,
  placeMiddle: 700,
  none: 800,
};
const PER_SIZE = 10;
/** A name typed in full yields only to large airports with the very same words: "Amsterdam Airport". */
const WHOLE_NAME = 2;

const anywhere = (piece: string): Fragment => sql`instr(text, ${piece})`;
const inName = (piece: string): Fragment => sql`instr(text, ${piece}) BETWEEN 1 AND name_length`;

const wordStart = (word: string): string => ` ${word}`;
const wholeWord = (word: string): string => ` ${word} `;
const inCapitals = (word: string): string => wholeWord(word.toUpperCase());

function codeScores(code: string): Fragment {
  return sql`
    SELECT rank, CASE
      WHEN code <> ${code} THEN ${TIER.codePrefix}
      WHEN kind <= ${CODE_KIND.iata} THEN ${TIER.exactCode}
      ELSE ${TIER.exactOtherCode} END AS score
    FROM code WHERE code BETWEEN ${code} AND ${`${code}~`} AND (code = ${code} OR kind <= ${CODE_KIND.iata})`;
}

/** Beside other words, one or two letters stand for a word's start: the "me" of "portland me". */
export const matchesMidWord = (word: string, words: readonly string[]): boolean =>
  words.length === 1 || !/^\w{1,2}$/.test(word);

function textScores(words: readonly string[], among: Fragment): Fragment {
  // The longest word is the likeliest to rule a row out at once.
  const needles = uniq(words).sort((a, b) => b.length - a.length);
  const every = (test: (word: string) => Fragment): Fragment => joinSql(needles.map(test), 'AND');
  const hasEach = (has: typeof anywhere, pieceOf: (word: string) => string): Fragment =>
    every((word) => sql`${has(pieceOf(word))} OR ${has(inCapitals(word))}`);
  const anyPart = (word: string): string => (matchesMidWord(word, words) ? word : wordStart(word));
  const [a, b, c] = signatureOf(words);
  const phrase = `| ${words.join(' ')} |`;
  const ifSeveral = (test: Fragment): Fragment => (words.length > 1 ? test : sql`0`);
  const isWholeName = ifSeveral(sql`substr(text, 1, length(${phrase})) = ${phrase}`);

  return sql`
    SELECT rank, iif(size > 0 AND ${isWholeName}, ${WHOLE_NAME}, size * ${PER_SIZE}) + CASE
        WHEN ${ifSeveral(hasEach(inName, wholeWord))} THEN ${TIER.nameWords}
        WHEN ${ifSeveral(inName(inCapitals(words.join(''))))} THEN ${TIER.joinedWords}
        WHEN ${hasEach(inName, wordStart)} THEN ${TIER.nameStart}
        WHEN ${inName(words.join(' '))} THEN ${TIER.nameMiddle}
        WHEN ${hasEach(anywhere, wordStart)} THEN ${TIER.placeStart}
        WHEN ${hasEach(anywhere, anyPart)} THEN ${TIER.placeMiddle}
        ELSE ${TIER.none} END
      + CASE
        WHEN ${every((word) => inName(wholeWord(word)))} THEN NOT ${inName(phrase)}
        WHEN ${every((word) => anywhere(wholeWord(word)))} THEN 2 + (NOT ${anywhere(phrase)})
        ELSE 4 END AS score
    FROM search
    WHERE ${among} AND NOT ${a} & ~pairs_a AND NOT ${b} & ~pairs_b AND NOT ${c} & ~pairs_c
      AND ${every((word) => sql`text LIKE ${`%${word.replace(/[%_]/g, '!$&')}%`} ESCAPE '!'`)}`;
}

/** The best matches of a text that holds at least one word. */
export async function rankMatches(db: SqlDatabase, text: string, limit: number): Promise<SearchMatch[]> {
  const best = (scores: Fragment): Fragment =>
    sql`SELECT * FROM (${scores} ORDER BY score, rank LIMIT ${limit})`;
  const words = foldWords(text);
  // Codes and large airports go first. A page of those that nothing smaller can beat spares the long scan:
  // its lower bound is then NULL, and SQLite reads no row.
  const unbeatable = words.length > 1 ? TIER.nameWords + WHOLE_NAME : TIER.nameStart + PER_SIZE;
  const smallerIfRoom = sql`
    size >= (SELECT 1 WHERE (SELECT count(DISTINCT rank) FROM leaders WHERE score <= ${unbeatable}) < ${limit})`;
  const scores = sql`
    SELECT rank, min(score) AS score
    FROM (SELECT * FROM leaders UNION ALL ${best(textScores(words, smallerIfRoom))})
    WHERE score < ${TIER.none} GROUP BY rank`;
  const query = sql`
    WITH leaders AS MATERIALIZED (${best(codeScores(foldCode(text)))} UNION ALL ${best(textScores(words, sql`size = 0`))})
    SELECT ${new Fragment(AIRPORT_COLUMNS)}, other_names AS otherNames
    FROM (${best(scores)}) JOIN airport USING (rank) ORDER BY score, rank`;
  const rows = await db.all<AirportRow & { otherNames: string | null }>(query.text, query.params);
  return rows.map(({ otherNames, ...row }) => ({
    airport: toAirport(row),
    otherNames: otherNames?.split('\n') ?? [],
  }));
}
