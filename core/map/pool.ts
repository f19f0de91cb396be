// Reads the airports that compete for a marker, with what the cache has of their weather.
import { hasCustomLimits } from '../category/bands';
import { selectJson } from '../storage/records';
import type { SqlDatabase } from '../storage/sql';
import { CATEGORIES, type MapFilter } from './filter';
import { kindAt, type Moment } from './outlook';
import type { Plan } from './plan';
import { type MapSite, sitesAnywhere, sitesIn, TAF_TYPES } from './sites';
import { readStoredWeather, type ReportKind, type StoredWeather } from './storedWeather';

interface Databases {
  airports: SqlDatabase;
  cache: SqlDatabase;
}

export interface PoolQuery {
  sites: Plan['pool'];
  kind: ReportKind;
  /** Has SQLite leave out the METARs that cannot match this filter. */
  sieve?: Omit<MapFilter, 'types'>;
}

interface Pool {
  /** Most important first. */
  sites: readonly MapSite[];
  /** Null when the cache could not be read, which leaves the markers grey. */
  stored: StoredWeather | null;
}

export function poolQuery({ pool }: Plan, filter: MapFilter, moment: Moment): PoolQuery {
  const kind = kindAt(moment);
  // The stored category goes by the standard limits, and stays when its report has grown too old.
  const storedWillDo = !hasCustomLimits(moment.rules) && !filter.categories.includes('UNKNOWN');
  const categories = storedWillDo ? filter.categories : CATEGORIES;
  const sieved = pool === 'reporting' && kind === 'metar' && (storedWillDo || filter.onlyHazards);
  return { sites: pool, kind, sieve: sieved ? { categories, onlyHazards: filter.onlyHazards } : undefined };
}

const SIEVED_METARS = `latest_metar WHERE category IN (SELECT value FROM json_each(?))
  AND (NOT ? OR wx <> '[]' OR gustKt IS NOT NULL)`;

async function reportingSites(
  { airports, cache }: Databases,
  { kind, sieve }: PoolQuery,
): Promise<MapSite[]> {
  const icaos = sieve
    ? selectJson<string>(cache, 'airport', SIEVED_METARS, [
        JSON.stringify(sieve.categories),
        Number(sieve.onlyHazards),
      ])
    : selectJson<string>(cache, 'airport', `latest_${kind}`);
  // The source has no bulk file of TAFs, so the airports that are likely to have one join the pool to be asked.
  return sitesAnywhere(airports, kind === 'taf' ? TAF_TYPES : {}, await icaos.catch(() => []));
}

export async function readPool(databases: Databases, query: PoolQuery): Promise<Pool> {
  const sites = await (query.sites === 'reporting'
    ? reportingSites(databases, query)
    : sitesIn(databases.airports, query.sites));
  return { sites, stored: await readStoredWeather(databases.cache, query.kind, sites).catch(() => null) };
}
