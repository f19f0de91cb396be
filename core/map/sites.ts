// Airports as the map needs them, read thousands at a time.
import type { Airport, AirportType } from '../airports/types';
import { selectJson } from '../storage/records';
import type { SqlDatabase, SqlValue } from '../storage/sql';
import { type Area, project, type WorldPoint } from './area';
import { latAt, lonAt, mercatorX, mercatorY } from './mercator';

export interface MapSite
  extends
    WorldPoint,
    Pick<Airport, 'icao' | 'stationCodes' | 'name' | 'type' | 'lat' | 'lon' | 'rank' | 'reportChance'> {}

/** From this `reportChance` up, an airport is expected to report until the source says otherwise. */
export const LIKELY_PERCENT = 50;

/** For each type that is wanted, the least `reportChance` that an airport of it needs. */
export type Admission = Partial<Record<AirportType, number>>;

/** The types that hold over nine in ten of the world's TAFs. */
export const TAF_TYPES: Admission = { large: 0, medium: 0 };

export interface SiteQuery {
  admission: Admission;
  /** Null is the whole world. */
  area: Area | null;
  /** Leaves only the best airport in each square of this size in world units, where thousands would compete. */
  onePerCell?: number;
}

export const toMapSite = (airport: Airport): MapSite => ({ ...airport, ...project(airport) });

type Row = [
  codes: string,
  name: string,
  type: AirportType,
  lat: number,
  lon: number,
  rank: number,
  chance: number,
];
const CODE_LENGTH = 4;
const ROW = 'json_array(station_codes, name, type, lat, lon, rank, report_chance)';

/** Most important first. `from` is what follows FROM, and yields rows of `airport`. */
export async function selectSites(
  db: SqlDatabase,
  from: string,
  params: readonly SqlValue[],
): Promise<MapSite[]> {
  const rows = await selectJson<Row>(db, ROW, from, params);
  // By index: without a JIT compiler, destructuring an array runs an iterator.
  const sites = rows.map((row): MapSite => {
    const stationCodes = row[0].length > CODE_LENGTH ? row[0].split(' ') : [row[0]];
    return {
      icao: stationCodes[0]!,
      stationCodes,
      name: row[1],
      type: row[2],
      lat: row[3],
      lon: row[4],
      rank: row[5],
      reportChance: row[6],
      x: mercatorX(row[4]),
      y: mercatorY(row[3]),
    };
  });
  return sites.sort((a, b) => a.rank - b.rank);
}

type Condition = [sql: string, params: SqlValue[]];

/** Ranks run through the large airports, then the medium ones. Stopping at their end spares most of the table. */
function rankLimit(types: string[]): string {
  if (types.some((type) => type !== 'large' && type !== 'medium')) return '';
  const leading = types.includes('medium') ? "'large', 'medium'" : "'large'";
  return `rank < (SELECT min(rank) FROM airport WHERE type NOT IN (${leading})) AND`;
}

function admitted(admission: Admission): Condition {
  const types = Object.keys(admission);
  const choices = types.map(() => 'type = ? AND report_chance >= ? OR ').join('');
  return [`${rankLimit(types)} (${choices}false)`, Object.entries(admission).flat()];
}

function admittedIn({ admission, area }: SiteQuery): Condition {
  const [isAdmitted, params] = admitted(admission);
  if (!area) return [isAdmitted, params];
  // Airports beyond the projection's edge are drawn on it.
  const lats = [area.south >= 1 ? -90 : latAt(area.south), area.north <= 0 ? 90 : latAt(area.north)];
  const lons = [area.west, area.east].map((x) => lonAt(x - Math.floor(area.west)));
  return [
    `${isAdmitted} AND lat BETWEEN ? AND ? AND (lon BETWEEN ? AND ? OR lon + 360 BETWEEN ? AND ?)`,
    [...params, ...lats, ...lons, ...lons],
  ];
}

const CELL = 'floor(lon / 360 / ?), floor(asinh(tan(radians(lat))) / (2 * pi()) / ?)';
/** Beside min(), SQLite takes a group's other columns from the row that has the minimum. */
const BEST = `min(rank + 1e6 * (report_chance < ${LIKELY_PERCENT}))`;

export function sitesIn(db: SqlDatabase, query: SiteQuery): Promise<MapSite[]> {
  const [where, params] = admittedIn(query);
  const { onePerCell } = query;
  return onePerCell
    ? selectSites(db, `(SELECT *, ${BEST} FROM airport WHERE ${where} GROUP BY ${CELL})`, [
        ...params,
        onePerCell,
        onePerCell,
      ])
    : selectSites(db, `airport WHERE ${where}`, params);
}

/** The world's admitted airports, and those with these keys. */
export function sitesAnywhere(
  db: SqlDatabase,
  admission: Admission,
  icaos: readonly string[],
): Promise<MapSite[]> {
  const [isAdmitted, params] = admitted(admission);
  return selectSites(db, `airport WHERE ${isAdmitted} OR icao IN (SELECT value FROM json_each(?))`, [
    ...params,
    JSON.stringify(icaos),
  ]);
}

export async function countSites(db: SqlDatabase, query: SiteQuery): Promise<number> {
  const [where, params] = admittedIn(query);
  const [row] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM airport WHERE ${where}`,
    params,
  );
  return row?.count ?? 0;
}
