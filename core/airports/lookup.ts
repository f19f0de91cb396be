// Finds airports by their codes.
import type { SqlDatabase } from '../storage/sql';
import { CODE_KIND } from './codeKinds';
import { AIRPORT_COLUMNS, type AirportRow, SITE_COLUMNS, type SiteRow, toAirport, toSite } from './rows';
import { foldCode } from './search/fold';
import type { Airport, WeatherSite } from './types';

const STATION_KINDS = [CODE_KIND.key, CODE_KIND.station];

/** The airport with the strongest claim to a code, typed in any case or spacing. */
export async function findAirport(db: SqlDatabase, code: string): Promise<Airport | null> {
  const [row] = await db.all<AirportRow>(
    `SELECT ${AIRPORT_COLUMNS} FROM code JOIN airport USING (rank)
     WHERE code = ? AND kind < ${CODE_KIND.country} ORDER BY kind, rank LIMIT 1`,
    [foldCode(code)],
  );
  return row ? toAirport(row) : null;
}

/** The codes go in as one JSON parameter, so that any number of them make one round trip. */
function rowsByCode<Row>(
  db: SqlDatabase,
  columns: string,
  codes: readonly string[],
  kinds: readonly number[],
): Promise<(Row & { asked: string })[]> {
  return db.all(
    `SELECT asked.value AS asked, ${columns} FROM json_each(?) AS asked
     JOIN airport ON airport.rank = (
       SELECT rank FROM code WHERE code = asked.value AND kind IN (${kinds.join()}) ORDER BY kind, rank LIMIT 1)`,
    [JSON.stringify(codes)],
  );
}

/** Keyed by the code asked. A former code resolves too, so a favourite survives a change of code. */
export async function airportsByStationCode(
  db: SqlDatabase,
  codes: readonly string[],
): Promise<Map<string, Airport>> {
  const rows = await rowsByCode<AirportRow>(db, AIRPORT_COLUMNS, codes, [
    ...STATION_KINDS,
    CODE_KIND.keyword,
  ]);
  return new Map(rows.map(({ asked, ...row }) => [asked, toAirport(row)]));
}

/** The airports that may report under these codes, with no more of each than its weather needs. */
export async function sitesByStationCode(
  db: SqlDatabase,
  codes: readonly string[],
): Promise<Map<string, WeatherSite>> {
  const rows = await rowsByCode<SiteRow>(db, SITE_COLUMNS, codes, STATION_KINDS);
  return new Map(rows.map(({ asked, ...row }) => [asked, toSite(row)]));
}
