// The one way that the cache is refreshed: pick what is due and not under way, and download it in batches.
import { delay } from 'es-toolkit';
import type { WeatherSite } from '../airports/types';
import { MAX_CODES_PER_REQUEST, SourceError, type SourceFailure } from '../sources/weatherSource';
import { readAskedAt, type Subject } from '../storage/cache/asked';
import { MINUTE_MS } from '../time/durations';
import { createDownloads, type DownloadContext, WHOLE_WORLD } from './downloads';
import { createRequestBudget } from './requestBudget';

const DUE_AFTER_MS = 5 * MINUTE_MS;
/** With fewer requests than this left, one bulk file serves the user sooner than rationed batches would. */
const RESERVE_REQUESTS = 3;

export type RefreshFailure = SourceFailure | 'storage';

interface RefreshOptions {
  /** Ask even for what was answered in the last five minutes. */
  force?: boolean;
  /** Gives up on batches not yet sent. Those under way are still stored. */
  signal?: AbortSignal;
}

/** Resolves, once every batch has ended, to the first failure or to null. */
export type Refresh = (
  subject: Subject,
  sites: readonly WeatherSite[],
  options?: RefreshOptions,
) => Promise<RefreshFailure | null>;

type Outcome = Promise<RefreshFailure | null>;

function firstBatch(sites: readonly WeatherSite[]): WeatherSite[] {
  let codes = 0;
  return sites.filter(({ stationCodes }) => (codes += stationCodes.length) <= MAX_CODES_PER_REQUEST);
}

const failureOf = (error: unknown): RefreshFailure =>
  error instanceof SourceError ? error.failure : 'storage';

export function createRefresh(context: DownloadContext, onStored: (subject: Subject) => void): Refresh {
  const downloads = createDownloads(context);
  const budget = createRequestBudget();
  const underWay = new Map<string, Outcome>();

  function send(subject: Subject, batch: readonly WeatherSite[]): void {
    const outcome = downloads[subject](batch)
      .then(() => onStored(subject))
      .then(() => null, failureOf)
      .finally(() => batch.forEach(({ icao }) => underWay.delete(subject + icao)));
    for (const { icao } of batch) underWay.set(subject + icao, outcome);
  }

  async function dueAmong(subject: Subject, sites: WeatherSite[]): Promise<WeatherSite[]> {
    const askedAt = await readAskedAt(
      context.cache,
      subject,
      sites.map(({ icao }) => icao),
    );
    const now = context.clock.now();
    // A time far in the future was written by a wrong clock.
    return sites.filter(({ icao }) => Math.abs(now - (askedAt.get(icao) ?? -Infinity)) >= DUE_AFTER_MS);
  }

  const refresh: Refresh = async (subject, sites, { force = false, signal } = {}) => {
    const outcomes = new Set<Outcome>();
    const notUnderWay = (site: WeatherSite): boolean => {
      const outcome = underWay.get(subject + site.icao) ?? underWay.get(subject + WHOLE_WORLD.icao);
      if (outcome) outcomes.add(outcome);
      return !outcome;
    };

    let waiting = sites.filter(notUnderWay);
    if (!force && waiting.length > 0) waiting = await dueAmong(subject, waiting);
    while ((waiting = waiting.filter(notUnderWay)).length > 0 && !signal?.aborted) {
      const takeBulk = subject === 'metar' && !force && budget.available() < RESERVE_REQUESTS;
      const waitMs = budget.spend();
      if (waitMs > 0) await delay(waitMs);
      else send(subject, takeBulk ? [WHOLE_WORLD] : firstBatch(waiting));
    }
    return (await Promise.all(outcomes)).find((failure) => failure !== null) ?? null;
  };

  return (subject, sites, options) => refresh(subject, sites, options).catch(failureOf);
}
