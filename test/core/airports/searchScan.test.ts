// Search against a plain scan of the bundled database, with none of its SQL, filters or short cuts.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foldCode, foldWords } from '../../../core/airports/search/fold';
import { rankMatches } from '../../../core/airports/search/ranking';
import { allAirports } from '../../../scripts/airports/sample';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const airports = await allAirports();
const stored = await db.all(`
  SELECT text, lower(text) AS letters, substr(text, 1, name_length + 2) AS names, codes FROM search
  JOIN (SELECT rank, group_concat(code) AS codes FROM code GROUP BY rank) USING (rank) ORDER BY rank`);
const allCodes = stored.map(({ codes }) => codes.split(','));

/** What an airport sorts by, or null when it does not match. */
function standing({ icao, iata, type, rank }, code, words) {
  const { text, letters, names } = stored[rank - 1];
  if (code === icao || code === iata) return [0];
  if (allCodes[rank - 1].includes(code)) return [1];
  if (icao.startsWith(code) || iata?.startsWith(code)) return [2];
  if (!words.every((word) => letters.includes(word))) return null;

  const hasWord = (part, word) => part.includes(` ${word} `);
  const starts = (part, word) => part.includes(` ${word}`) || hasWord(part, word.toUpperCase());
  const occurs = (part, word) =>
    starts(part, word) || (part.includes(word) && !(words.length > 1 && /^\w\w?$/.test(word)));
  const isJoined = words.length > 1 && hasWord(names, words.join('').toUpperCase());
  const tier = [
    words.length > 1 && words.every((word) => hasWord(names, word) || hasWord(names, word.toUpperCase())),
    words.every((word) => starts(names, word)) || isJoined,
    names.includes(words.join(' ')),
    words.every((word) => starts(text, word)),
    words.every((word) => occurs(text, word)),
  ].indexOf(true);
  if (tier < 0) return null;

  const phrases = (part) => part.slice(2, -2).split(' | ');
  const query = words.join(' ');
  const closeness = [names, text]
    .flatMap((part) => [phrases(part).includes(query), words.every((word) => hasWord(part, word))])
    .concat(true)
    .indexOf(true);
  const size = { large: 0, medium: 1 }[type] ?? 2;
  if (tier === 1 && isJoined) return [3, size + 1, closeness + 5];
  const isWholeName = words.length > 1 && phrases(text)[0] === query;
  return size > 0 && isWholeName ? [3 + tier, 0, 2] : [3 + tier, size, closeness];
}

function scan(text) {
  const [code, words] = [foldCode(text), foldWords(text)];
  return airports
    .map((airport) => ({ icao: airport.icao, key: standing(airport, code, words)?.join() }))
    .filter(({ key }) => key)
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ icao }) => icao);
}

const codesFor = async (text, limit) =>
  (await rankMatches(db, text, limit)).map(({ airport }) => airport.icao);

const anyAirport = fc
  .noBias(fc.oneof(fc.nat(1000), fc.nat(airports.length - 1)))
  .map((index) => airports[index]);
const pieceOf = (texts) =>
  fc
    .tuple(
      fc.constantFrom(...texts.filter(Boolean)),
      fc.constantFrom(0, 0, 0, 1, 3),
      fc.constantFrom(2, 3, 4, 6, 12, 99),
    )
    .map(([text, from, length]) => text.slice(from, from + length));

describe('search', () => {
  it('ranks as a scan of every airport does, before it limits', async () => {
    const queries = anyAirport
      .chain(({ icao, iata, name, city, region, countryName }) =>
        fc.array(pieceOf([icao, iata, name, city, region, countryName]), { minLength: 1, maxLength: 2 }),
      )
      .map((pieces) => pieces.join(' '))
      .filter((text) => foldCode(text).length >= 2);
    await fc.assert(
      fc.asyncProperty(queries, fc.constantFrom(1, 5, 30, 200), async (text, limit) => {
        expect(await codesFor(text, limit)).toEqual(scan(text).slice(0, limit));
      }),
      {
        numRuns: 200,
        examples: [
          ['gove airport', 1],
          ['santa fe', 30],
        ],
      },
    );
  });

  // This scan reads the names as they are shown, so it checks the builder's folding as well.
  it('misses no airport whose name, city or country holds the letters typed', async () => {
    const shown = airports.map(({ name, city, countryName }) =>
      [name, city, countryName].join().normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
    );
    const letters = anyAirport
      .chain(({ rank }) => pieceOf(shown[rank - 1].split(/[^a-z]/)))
      .filter((piece) => piece.length >= 2 && !'airport'.includes(piece));
    await fc.assert(
      fc.asyncProperty(letters, async (piece) => {
        const found = new Set(await codesFor(piece, airports.length));
        expect(
          airports.filter(({ icao }, index) => shown[index].includes(piece) && !found.has(icao)),
        ).toEqual([]);
      }),
      { examples: [['st'], ['ft'], ['intl']] },
    );
  });
});
