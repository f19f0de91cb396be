// The NOTAMs or flight movements that the source lists for one airport: the cache at once, then a refresh.
import { useMemo } from 'react';
import type { WeatherSite } from '../../core/airports/types';
import { type Listing, type ListingKinds, readListing } from '../../core/storage/cache/listings';
import { useCached } from './useCached';
import { type Feed, useFeed } from './useFeed';

/** The listing is null until the source has answered. */
export function useListing<Kind extends keyof ListingKinds>(
  kind: Kind,
  site: WeatherSite,
): { listing: Listing<ListingKinds[Kind]> | null; feed: Feed } {
  const { data, isError, isPlaceholderData } = useCached({
    subject: kind,
    key: site.icao,
    read: ({ cache }) => readListing(cache, kind, site.icao),
  });
  const listing = isPlaceholderData ? null : (data ?? null);
  const sites = useMemo(() => [site], [site]);
  return { listing, feed: useFeed(kind, sites, { dataFrom: listing?.askedAt ?? null, readFailed: isError }) };
}
