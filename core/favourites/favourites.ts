// The list of favourites and the changes that can be made to it. A favourite's position is its index.
import type { Airport } from '../airports/types';

export const MAX_FAVOURITES = 50;

/** Name and place are kept too, for when a newer airport database no longer knows the code. */
export interface Favourite extends Pick<Airport, 'icao' | 'name' | 'lat' | 'lon'> {
  addedAt: number;
}

export function withoutFavourite<Item extends Favourite>(list: readonly Item[], icao: string): Item[] {
  return list.filter((favourite) => favourite.icao !== icao);
}

/** Adds or moves a favourite to a position, by default the end. Null when the list is full. */
export function withFavourite<Item extends Favourite>(
  list: readonly Item[],
  favourite: Item,
  position = list.length,
): Item[] | null {
  const others = withoutFavourite(list, favourite.icao);
  if (others.length >= MAX_FAVOURITES) return null;
  others.splice(position, 0, favourite);
  return others;
}
