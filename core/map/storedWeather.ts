// As much of the cached reports as colours a marker, read thousands at a time.
import { pick } from 'es-toolkit';
import type { MetarReport, TafReport } from '../reports/types';
import { EVERY_AIRPORT, readAskedAt } from '../storage/cache/asked';
import { METAR_FIELDS } from '../storage/cache/reports';
import { jsonObject, selectJson } from '../storage/records';
import type { SqlDatabase } from '../storage/sql';

const RATED_METAR_FIELDS = [
  'status',
  'observedAt',
  'visibilitySm',
  'visibilityBound',
  'layers',
  'clearSky',
  'wx',
  'gustKt',
] as const;

export type LeanMetar = Pick<MetarReport, (typeof RATED_METAR_FIELDS)[number]> & { airport: string };
/** Its periods stay JSON text until it is rated, since most TAFs that are read are thinned away. */
export type LeanTaf = Pick<TafReport, 'status' | 'validFrom' | 'validTo'> & {
  airport: string;
  periods: string;
};

const parsedTafs = new WeakMap<LeanTaf, TafReport>();

/** All that `forecastAt` reads of a TAF. It is parsed once, however many hours the scrubber passes. */
export function withPeriods(taf: LeanTaf): TafReport {
  if (!parsedTafs.has(taf))
    parsedTafs.set(taf, { ...taf, periods: JSON.parse(taf.periods) } as LeanTaf & TafReport);
  return parsedTafs.get(taf)!;
}

const EXPRESSIONS = {
  metar: jsonObject<LeanMetar>({ airport: 'plain', ...pick(METAR_FIELDS, RATED_METAR_FIELDS) }),
  taf: jsonObject<LeanTaf>({
    airport: 'plain',
    status: 'plain',
    validFrom: 'plain',
    validTo: 'plain',
    periods: 'plain',
  }),
};

export type ReportKind = keyof typeof EXPRESSIONS;

export interface StoredWeather {
  kind: ReportKind;
  reports: ReadonlyMap<string, LeanMetar | LeanTaf>;
  /** When the source last answered for each airport, and for EVERY_AIRPORT. */
  askedAt: ReadonlyMap<string, number>;
}

export async function readStoredWeather(
  cache: SqlDatabase,
  kind: ReportKind,
  sites: readonly { icao: string }[],
): Promise<StoredWeather> {
  const airports = sites.map(({ icao }) => icao);
  // In this order, an answer stored between the two reads cannot look like "asked, and it has no report".
  const askedAt = await readAskedAt(cache, kind, airports.concat(EVERY_AIRPORT));
  const rows = await selectJson<LeanMetar | LeanTaf>(
    cache,
    EXPRESSIONS[kind],
    `json_each(?) JOIN latest_${kind} ON airport = value`,
    [JSON.stringify(airports)],
  );
  const reports = new Map<string, LeanMetar | LeanTaf>();
  rows.forEach((report) => reports.set(report.airport, report));
  return { kind, reports, askedAt };
}

/** When the source last answered for any of these airports. Null if it never has. */
export function lastAnswerAt(
  reads: readonly StoredWeather[],
  sites: readonly { icao: string }[],
): number | null {
  const airports = sites.map(({ icao }) => icao).concat(EVERY_AIRPORT);
  return (
    Math.max(0, ...reads.flatMap(({ askedAt }) => airports.map((icao) => askedAt.get(icao) ?? 0))) || null
  );
}
