// Finds each favourite in the airport database, which may be newer than the one that it was starred in.
import { uniqBy } from 'es-toolkit';
import { airportsByStationCode } from '../airports/lookup';
import { nearbyAirports } from '../airports/nearby';
import type { Airport, WeatherSite } from '../airports/types';
import type { SqlDatabase } from '../storage/sql';
import type { Favourite } from './favourites';

const SAME_FIELD_KM = 5;

export interface LocatedFavourite extends Favourite, WeatherSite {
  /** Null when the database no longer has it. Its weather is still asked for under the old code. */
  airport: Airport | null;
}

async function sameFieldUnderNewCode(db: SqlDatabase, favourite: Favourite): Promise<Airport | null> {
  const nearby = await nearbyAirports(db, favourite, { radiusKm: SAME_FIELD_KM });
  return nearby.find(({ airport }) => airport.name === favourite.name)?.airport ?? null;
}

export function favouriteOf(airport: Airport, addedAt: number): LocatedFavourite {
  const { icao, name, lat, lon, stationCodes } = airport;
  return { icao, name, lat, lon, stationCodes, addedAt, airport };
}

export async function locateFavourites(
  db: SqlDatabase,
  favourites: readonly Favourite[],
): Promise<LocatedFavourite[]> {
  // A fresh install shows its empty Dashboard without waiting for the airports to be copied.
  if (favourites.length === 0) return [];
  const byCode = await airportsByStationCode(
    db,
    favourites.map(({ icao }) => icao),
  );
  const located = favourites.map(async (favourite): Promise<LocatedFavourite> => {
    const airport = byCode.get(favourite.icao) ?? (await sameFieldUnderNewCode(db, favourite));
    return airport
      ? favouriteOf(airport, favourite.addedAt)
      : { ...favourite, stationCodes: [favourite.icao], airport };
  });
  return uniqBy(await Promise.all(located), ({ icao }) => icao);
}
