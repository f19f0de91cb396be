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

const codesOf = (sites: Sites): string[] => sites.flatMap(({ stationCodes }) => stationCodes);

const byStationCode = (sites: Sites): Map<string, WeatherSite> =>
  new Map(sites.flatMap((site) => site.stationCodes.map((code) => [code, site])));

const storeTafs = (db: SqlDatabase, tafs: Filed<TafReport>[]): Promise<void> =>
  upsertReports(db, 'taf', tafs);

export function createDownloads({ source, cache, airports, clock }: DownloadContext): Downloads {
  function keep<Report extends MetarReport | TafReport>(
    subject: Subject,
    sites: Sites,
    { reports, sourceTime }: Answer<Report>,
    store: (db: SqlDatabase, reports: Filed<Report>[]) => Promise<void>,
    sitesByCode = byStationCode(sites),
  ): Promise<void> {
    const clockCheck = sourceTime === null ? null : clock.compareWith(sourceTime);
    const askedAt = clock.now();
    return cache.transaction(async (db) => {
      await store(db, fileReports(reports, sitesByCode, askedAt));
      await markAsked(
        db,
        subject,
        sites.map(({ icao }) => icao),
        { askedAt },
      );
      if (clockCheck) await writeClockCheck(db, clockCheck);
    });
  }

  async function worldMetars(): Promise<void> {
    const answer = await source.getAllMetars();
    const sitesByCode = await sitesByStationCode(
      airports,
      answer.reports.map(({ report }) => report.icao),
    );
    await keep('metar', [WHOLE_WORLD], answer, storeMetars, sitesByCode);
  }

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
    metar: async (sites) =>
      sites.includes(WHOLE_WORLD)
        ? worldMetars()
        : keep('metar', sites, await source.getMetars(codesOf(sites)), storeMetars),
    taf: async (sites) => keep('taf', sites, await source.getTaf(...codesOf(sites)), storeTafs),
    history: async (sites) =>
      keep('history', sites, await source.getMetarHistory(codesOf(sites), HISTORY_HOURS), storeMetars),
    notams: listings('notams', (icao) => source.getNotams(icao)),
    movements: listings('movements', (icao) => source.getMovements(icao)),
  };
}
