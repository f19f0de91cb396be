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
  nameStart: 300,
  nameMiddle: 400,
  placeStart: 500,
  placeMiddle: 600,
  none: 700,
};
const PER_SIZE = 10;
/** A name typed in full yields only to large airports with the very same words: "Amsterdam Airport". */
const WHOLE_NAME = 2;

const anywhere = (piece: string): Fragment => sql`instr(text, ${piece})`;
const inName = (piece: string): Fragment => sql`instr(text, ${piece}) BETWEEN 1 AND name_length`;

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
  const inCapitals = (word: string): string => ` ${word.toUpperCase()} `;
  const starts = (has: typeof anywhere): Fragment =>
    every((word) => sql`${has(` ${word}`)} OR ${has(inCapitals(word))}`);
  const occurs = (has: typeof anywhere): Fragment =>
    every((word) => sql`${has(matchesMidWord(word, words) ? word : ` ${word}`)} OR ${has(inCapitals(word))}`);
  const [a, b, c] = signatureOf(words);
  const phrase = `| ${words.join(' ')} |`;
  const isWholeName = words.length > 1 ? sql`substr(text, 1, length(${phrase})) = ${phrase}` : sql`0`;

  return sql`
    SELECT rank, iif(size > 0 AND ${isWholeName}, ${WHOLE_NAME}, size * ${PER_SIZE}) + CASE
        WHEN ${starts(inName)} OR ${inName(inCapitals(words.join('')))} THEN ${TIER.nameStart}
        WHEN ${occurs(inName)} THEN ${TIER.nameMiddle}
        WHEN ${starts(anywhere)} THEN ${TIER.placeStart}
        WHEN ${occurs(anywhere)} THEN ${TIER.placeMiddle}
        ELSE ${TIER.none} END
      + CASE
        WHEN ${every((word) => inName(` ${word} `))} THEN NOT ${inName(phrase)}
        WHEN ${every((word) => anywhere(` ${word} `))} THEN 2 + (NOT ${anywhere(phrase)})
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
  const unbeatable = TIER.nameStart + (words.length > 1 ? WHOLE_NAME : PER_SIZE);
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
