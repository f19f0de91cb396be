// Each kind of download: one request to the source, then one transaction in the cache.
import { sitesByStationCode } from '../airports/lookup';
import type { WeatherSite } from '../airports/types';
import type { MetarReport, TafReport } from '../reports/types';
import type { Answer, WeatherSource } from '../sources/weatherSource';
import { EVERY_AIRPORT, markAsked, type Subject } from '../storage/cache/asked';
import { writeClockCheck } from '../storage/cache/clockCheck';
import { HISTORY_HOURS, storeMetars } from '../storage/cache/history';
import { type ListingKinds, replaceListing } from '../storage/cache/listings';
import { type Filed, upsertReports } from '../storage/cache/reports';
import type { SqlDatabase } from '../storage/sql';
import type { Store } from '../storage/store';
import type { Clock } from '../time/clock';
import { MINUTE_MS } from '../time/durations';
import { fileReports } from './fileReports';

export interface DownloadContext {
  source: WeatherSource;
  cache: Store;
  airports: SqlDatabase;
  clock: Clock;
}

type Sites = readonly WeatherSite[];
type Downloads = Record<Subject, (sites: Sites) => Promise<unknown>>;

/** Asking for this site's METAR fetches every airport's, from the bulk file. */
export const WHOLE_WORLD: WeatherSite = {
  icao: EVERY_AIRPORT,
  stationCodes: [EVERY_AIRPORT],
  lat: 0,
  lon: 0,
};

/** A longer download was held up by the phone sleeping, so the time on its answer is no longer the present. */
const LONGEST_AWAKE_MS = MINUTE_MS;

const codesOf = (sites: Sites): string[] => sites.flatMap(({ stationCodes }) => stationCodes);

const byStationCode = (sites: Sites): Map<string, WeatherSite> =>
  new Map(sites.flatMap((site) => site.stationCodes.map((code) => [code, site])));

const storeTafs = (db: SqlDatabase, tafs: Filed<TafReport>[]): Promise<void> =>
  upsertReports(db, 'taf', tafs);

export function createDownloads({ source, cache, airports, clock }: DownloadContext): Downloads {
  async function keep<Report extends MetarReport | TafReport>(
    subject: Subject,
    sites: Sites,
    answer: Promise<Answer<Report>>,
    store: (db: SqlDatabase, reports: Filed<Report>[]) => Promise<void>,
  ): Promise<void> {
    const sentAt = Date.now();
    const { reports, sourceTime } = await answer;
    const tookMs = Date.now() - sentAt;
    const clockCheck =
      sourceTime === null || tookMs > LONGEST_AWAKE_MS ? null : clock.compareWith(sourceTime);
    const now = clock.now();
    const sitesByCode = sites.includes(WHOLE_WORLD)
      ? await sitesByStationCode(
          airports,
          reports.map(({ report }) => report.icao),
        )
      : byStationCode(sites);
    await cache.transaction(async (db) => {
      await store(db, fileReports(reports, sitesByCode, now));
      await markAsked(
        db,
        subject,
        sites.map(({ icao }) => icao),
        { askedAt: now - tookMs },
      );
      if (clockCheck) await writeClockCheck(db, clockCheck);
    });
  }

  const getMetars = (sites: Sites): Promise<Answer<MetarReport>> =>
    sites.includes(WHOLE_WORLD) ? source.getAllMetars() : source.getMetars(codesOf(sites));

  function listings<Kind extends keyof ListingKinds>(
    kind: Kind,
    get: (icao: string) => Promise<ListingKinds[Kind][] | null>,
  ): Downloads[Kind] {
    return async (sites) => {
      for (const { icao } of sites) {
        const items = await get(icao);
        await cache.transaction(async (db) => {
          await replaceListing(db, kind, icao, items ?? []);
          await markAsked(db, kind, [icao], { askedAt: clock.now(), offered: items !== null });
        });
      }
    };
  }

  return {
    metar: (sites) => keep('metar', sites, getMetars(sites), storeMetars),
    taf: (sites) => keep('taf', sites, source.getTaf(...codesOf(sites)), storeTafs),
    history: (sites) =>
      keep('history', sites, source.getMetarHistory(codesOf(sites), HISTORY_HOURS), storeMetars),
    notams: listings('notams', (icao) => source.getNotams(icao)),
    movements: listings('movements', (icao) => source.getMovements(icao)),
  };
}
