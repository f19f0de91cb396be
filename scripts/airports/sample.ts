// Airports and queries for benchmarks and tests, drawn from the bundled database by a fixed seed.
import { constantFrom, integer, oneof, sample, tuple } from 'fast-check';
import { AIRPORT_COLUMNS, type AirportRow, toAirport } from '../../core/airports/rows';
import type { Airport } from '../../core/airports/types';
import { openBundledAirports } from '../../test/stand-ins/nodeDatabase';
import { partsOf } from './names';

/** In order of rank. */
export async function allAirports(): Promise<Airport[]> {
  const db = openBundledAirports();
  const rows = await db.all<AirportRow>(`SELECT ${AIRPORT_COLUMNS} FROM airport ORDER BY rank`);
  await db.close();
  return rows.map(toAirport);
}

const townOf = ({ city, name }: Airport): string => partsOf(city ?? name)[0]!;

const WAYS_TO_ASK: ((airport: Airport) => string)[] = [
  ({ icao }) => icao,
  ({ iata, icao }) => iata ?? icao.slice(0, 3),
  ({ name }) => name.split(' ').slice(0, 2).join(' '),
  ({ name }) => name.slice(0, 5),
  townOf,
  (airport) => townOf(airport).slice(0, 3),
  (airport) => `${townOf(airport)} ${airport.countryName}`,
  ({ countryName }) => countryName,
];

/** Half ask for a large airport and half for any, each in one of the ways that people ask. */
export function sampleQueries(airports: readonly Airport[], count: number): string[] {
  const large = airports.filter(({ type }) => type === 'large').length;
  const index = oneof(integer({ min: 0, max: large - 1 }), integer({ min: 0, max: airports.length - 1 }));
  return sample(tuple(index, constantFrom(...WAYS_TO_ASK)), { numRuns: count, seed: 7, unbiased: true }).map(
    ([at, ask]) => ask(airports[at]!).toLowerCase(),
  );
}
