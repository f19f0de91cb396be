// The Nearby screen's radius and switches, kept from one launch to the next.
import { useState } from 'react';
import * as v from 'valibot';
import { RADII_KM } from '../../core/nearby/area';
import { DEFAULT_FILTER, type NearbyFilter } from '../../core/nearby/listing';
import { useFlag } from '../useFlag';

const FILTER = v.object({
  radiusKm: v.picklist(RADII_KM),
  withWeather: v.boolean(),
  hideHeliports: v.boolean(),
});

export type ChangeFilter = (change: Partial<NearbyFilter>) => void;

export function useNearbyFilter(): [NearbyFilter, ChangeFilter] {
  const [stored, store] = useFlag('nearbyFilter', FILTER);
  const [filter, setFilter] = useState(stored ?? DEFAULT_FILTER);
  return [
    filter,
    (change) => {
      const changed = { ...filter, ...change };
      setFilter(changed);
      store(changed);
    },
  ];
}
