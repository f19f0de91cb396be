// An airport's last 48 hours of METARs: what is stored at once, then whatever the source can add.
import { useMemo } from 'react';
import type { WeatherSite } from '../../core/airports/types';
import { historyWindow } from '../../core/history/observations';
import type { MetarReport } from '../../core/reports/types';
import { readAskedAt } from '../../core/storage/cache/asked';
import { readHistory } from '../../core/storage/cache/history';
import { useCached } from './useCached';
import { type Feed, useFeed } from './useFeed';

interface History {
  /** Newest first. */
  reports: MetarReport[];
  /** It is too soon to say that there are none. */
  loading: boolean;
  feed: Feed;
}

export function useHistory(site: WeatherSite, now: number): History {
  const { icao } = site;
  const { data, isError } = useCached({
    subject: 'history',
    key: `history of ${icao}`,
    async read({ cache, clock }) {
      // In this order, a download that ends between the two reads cannot pass for an empty answer.
      const askedAt = (await readAskedAt(cache, 'history', [icao])).get(icao) ?? 0;
      const stored = await readHistory(cache, icao, clock.now());
      return { stored, dataFrom: Math.max(askedAt, ...stored.map(({ fetchedAt }) => fetchedAt)) };
    },
  });
  const dataFrom = data?.dataFrom || null;
  const sites = useMemo(() => [site], [site]);
  const feed = useFeed('history', sites, { dataFrom, readFailed: isError });
  const stored = data?.stored;
  const reports = useMemo(
    () => stored?.filter(({ observedAt }) => observedAt >= historyWindow(now).from) ?? [],
    [stored, now],
  );
  return { reports, loading: feed.failure === null && (dataFrom === null || feed.refreshing), feed };
}
