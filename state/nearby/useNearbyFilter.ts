// The Nearby screen's radius and switch, kept from one launch to the next.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { RADII_KM } from '../../core/nearby/area';
import { DEFAULT_FILTER, type NearbyFilter } from '../../core/nearby/listing';
import { useFlag } from '../useFlag';

const FILTER = v.object({
  radiusKm: v.picklist(RADII_KM),
  withWeather: v.boolean(),
});

export type ChangeFilter = (change: Partial<NearbyFilter>) => void;

export function useNearbyFilter(): [NearbyFilter, ChangeFilter] {
  const [stored, store] = useFlag('nearbyFilter', FILTER);
  const [filter, setFilter] = useState(stored ?? DEFAULT_FILTER);
  // A link to an airport's alternates turns the switch on, without making that the user's choice.
  const { reporting } = useLocalSearchParams();
  return [
    reporting ? { ...filter, withWeather: true } : filter,
    (change) => {
      if (reporting && 'withWeather' in change) router.setParams({ reporting: undefined });
      const changed = { ...filter, ...change };
      setFilter(changed);
      store(changed);
    },
  ];
}
