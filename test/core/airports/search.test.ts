import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchAirports } from '../../../core/airports/search/search';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { builtDatabase, field, runway } from './sourceFiles';

const db = openBundledAirports();
const codesFor = async (text, limit, database = db) =>
  (await searchAirports(database, text, limit)).matches.map(({ airport }) => airport.icao);

describe('the order of results', () => {
  it('runs from exact code through other code, code prefix and name to place, whatever the size', async () => {
    const [large, medium] = [{ type: 'large_airport' }, { type: 'medium_airport' }];
    const airports = [
      field(1, 'FYAA', { iata_code: 'TOR' }),
      field(2, 'FYBB', { ...medium, local_code: 'TOR' }),
      field(3, 'TORA'),
      field(4, 'FYCC', { ...large, municipality: 'Torville' }),
      field(5, 'FYEE', { name: 'High Tor Field' }),
      field(6, 'FYDD', { name: 'Torrent Field' }),
      field(7, 'FYFF', { ...large, name: 'Victory Airport' }),
      field(8, 'FYGG', { municipality: 'Torville' }),
      field(9, 'FYHH', { ...medium, municipality: 'Astoria' }),
    ];
    const invented = builtDatabase({ airports: [...airports, field(10, 'FTOR')] });
    expect(await codesFor('tor', 20, invented)).toEqual(airports.map(({ ident }) => ident));
  });

  it.each([
    ['an IATA code', 'ams', 'EHAM'],
    ['a former ident', 'uafm', 'UCFM'],
    ['a local code', '1e2', 'K1E2'],
    ["a city's code", 'nyc', 'KJFK'],
    ['a code beside a name', 'london lgw', 'EGKK'],
    ['a former name', 'bombay', 'VABB'],
    ["a city's own name", 'roma', 'LIRF'],
    ['another script', 'шереметьево', 'UUEE'],
    ['a script without spaces', '羽田', 'RJTT'],
    ['a city and its state', 'springfield il', 'KSPI'],
    ['a city and its region', 'london ontario', 'CYXU'],
    ['a region', 'bayern', 'EDDM'],
    ['a country in its own language', 'españa', 'LEMD'],
    ['a whole word before a longer one', 'india', 'VIDP'],
    ['an unfinished word', 'heath', 'EGLL'],
    ['an unfinished word that is also an abbreviation', 'london st', 'EGSS'],
    ["a small airport's whole name", 'gove airport', 'YPGV'],
    ["a small airport's whole name that a large one shares", 'amsterdam airport', 'EHAM'],
    ["whole words that begin a large airport's words", 'san angelo', 'KSJT'],
    ["a name that is also a large airport's region", 'santa fe', 'KSAF'],
    ['a region of two words', 'north carolina', 'KCLT'],
    ['a town beside a large airport', 'concord california', 'KCCR'],
    ['the city in the name of an airport that stands in a suburb', 'bucharest', 'LROP'],
    ['a name with a word that it lacks', 'gatwick international', 'EGKK'],
  ])('puts first the airport meant by %s', async (_, text, icao) => {
    expect(await codesFor(text, 1)).toEqual([icao]);
  });

  it("runs from a name through a smaller airport's other name to scattered pieces of words", async () => {
    const invented = builtDatabase({
      airports: [
        field(1, 'FYAA', { type: 'large_airport', name: 'Los Tilos Airport' }),
        field(2, 'FYBB', { type: 'medium_airport', keywords: 'Port Tilos' }),
        field(3, 'FYCC', { name: 'Port Tilos Strip' }),
      ],
    });
    expect(await codesFor('port tilos', 5, invented)).toEqual(['FYCC', 'FYBB', 'FYAA']);
  });

  it('takes the second half of McMillan for a word only when it is typed in full', async () => {
    const invented = builtDatabase({
      airports: [
        field(1, 'FYAA', { type: 'medium_airport', name: 'McMillan Field' }),
        field(2, 'FYBB', { name: 'Millania Field' }),
      ],
    });
    expect(await codesFor('mill', 5, invented)).toEqual(['FYBB', 'FYAA']);
    expect(await codesFor('millan', 5, invented)).toEqual(['FYAA', 'FYBB']);
  });

  it('ranks parallel runways above longer ones that cross', async () => {
    const ofSecond = { airport_ref: 2 };
    const invented = builtDatabase({
      airports: [field(1, 'FYAA'), field(2, 'FYBB')],
      runways: [
        runway('09', '27', 9000, 'ASP'),
        runway('18', '36', 9000, 'ASP'),
        runway('09L', '27R', 8000, 'ASP', ofSecond),
        runway('09R', '27L', 8000, 'ASP', ofSecond),
      ],
    });
    expect(await codesFor('namibia', 5, invented)).toEqual(['FYBB', 'FYAA']);
  });

  it('finds a large airport by the city that it serves', async () => {
    expect(await codesFor('taipei', 3)).toContain('RCTP');
  });

  it.each([
    ['UK', 'GB'],
    ['U.S.A.', 'US'],
    ['uae', 'AE'],
  ])("lists the country's large airports for %s", async (text, country) => {
    const { matches } = await searchAirports(db, text, 4);
    // USA and UAE are IATA codes too, and those come first.
    expect(matches.slice(1)).toMatchObject(Array(3).fill({ airport: { country, type: 'large' } }));
  });

  it('says whether there is more', async () => {
    expect((await searchAirports(db, 'norway')).hasMore).toBe(true);
    expect((await searchAirports(db, 'schiphol', 1)).hasMore).toBe(false);
  });
});

describe('ways of typing', () => {
  it.each([
    ['bodø', ' BODO\n'],
    ['Wrocław', 'wroclaw'],
    ['Gießen', 'giessen'],
    ['Þórshöfn', 'thorshofn'],
    ['İzmir', 'ızmır'],
    ['Málaga', 'Ma\u0301laga'],
    ['Αθήνα', 'ΑΘΗΝΑ'],
    ["martha's vineyard", 'vineyard  martha’s'],
    ['winston-salem', 'winston salem'],
    ['St. Petersburg', 'saint-petersburg'],
    ['ft lauderdale', 'Fort\u00a0Lauderdale'],
    ['washington d.c.', 'Washington, DC'],
    ['"gatwick"', 'gatwick'],
  ])('%j and %j give the same list', async (one, other) => {
    const list = await codesFor(one);
    expect(list).not.toEqual([]);
    expect(await codesFor(other)).toEqual(list);
  });

  it.each([
    ['duesseldorf', 'EDDL'],
    ['hongkong', 'VHHH'],
    ['la guardia', 'KLGA'],
    ['o hare', 'KORD'],
    ['eh am', 'EHAM'],
  ])('%j needs no correction to find %s', async (text, icao) => {
    expect(await searchAirports(db, text, 1)).toMatchObject({
      matches: [{ airport: { icao } }],
      spellings: [],
    });
  });

  it.each([
    '',
    'a',
    ' a. ',
    '%%',
    '__',
    'l_ndon',
    'lond%',
    '--',
    "''",
    '\\\\',
    '✈️✈️',
    "'; DROP TABLE airport; --",
  ])('%j matches nothing', async (text) => expect(await codesFor(text)).toEqual([]));

  it('takes any text of up to 100 characters, and refuses more', async () => {
    const texts = fc.oneof(
      fc.string({ maxLength: 100, size: 'max' }),
      fc.string({ unit: 'binary', maxLength: 50 }),
    );
    await fc.assert(
      fc.asyncProperty(texts, async (text) => (await codesFor(text, 5)).length <= 5),
      { examples: [['ﷺ'.repeat(100)], ['constructor x']] },
    );
    await expect(searchAirports(db, 'a'.repeat(101))).rejects.toThrow('at most 100 characters');
  });
});

describe('close spellings', () => {
  it.each([
    ['heathorw', 'heathrow', 'EGLL'],
    ['shiphol', 'schiphol', 'EHAM'],
    ['new yrok', 'new york', 'KJFK'],
    ['londn gatwik airport', 'london gatwick', 'EGKK'],
    ['chicgao mid', 'chicago mid', 'KMDW'],
  ])('mend %j to %j', async (text, spelling, icao) => {
    const { spellings, matches } = await searchAirports(db, text);
    expect([spellings[0], matches[0].airport.icao]).toEqual([spelling, icao]);
  });

  it('are offered only when they lead somewhere', async () => {
    expect(await searchAirports(db, 'heathorw schiphol')).toMatchObject({ matches: [], spellings: [] });
  });
});
