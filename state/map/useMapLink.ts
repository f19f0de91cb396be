// The parameters of a link to the map. They are taken off once followed, so that the same link works a second time.
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { findAirport } from '../../core/airports/lookup';
import { type MapLink, readMapLink } from '../../core/map/link';
import { type MapSite, toMapSite } from '../../core/map/sites';
import { useRuntime } from '../runtime';

const NO_PARAMS = { lat: undefined, lon: undefined, zoom: undefined, airport: undefined };

export function useMapLink(): MapLink {
  const params = useLocalSearchParams();
  const [lat, lon, zoom, airport] = [params.lat, params.lon, params.zoom, params.airport].map((value) =>
    value?.toString(),
  );
  return useMemo(() => readMapLink({ lat, lon, zoom, airport }), [lat, lon, zoom, airport]);
}

/** A link that names an airport and no place leads to the airport. */
export function useFollowLink(link: MapLink, follow: (link: MapLink, airport: MapSite | null) => void): void {
  const { airports } = useRuntime();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const arrive = useEffectEvent((site: MapSite | null) => {
    follow({ ...link, centre: link.centre ?? site }, site);
    navigation.setParams(NO_PARAMS);
  });

  useEffect(() => {
    if (link.centre === null && link.zoom === null && link.airport === null) return;
    let current = true;
    void Promise.resolve(link.airport === null ? null : findAirport(airports, link.airport))
      .catch(() => null)
      .then((airport) => current && arrive(airport && toMapSite(airport)));
    return () => {
      current = false;
    };
  }, [link, airports]);
}
