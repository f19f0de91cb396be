// The user's favourite airports, in their order.
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Airport } from '../../core/airports/types';
import { withFavourite, withoutFavourite } from '../../core/favourites/favourites';
import { favouriteOf, type LocatedFavourite, locateFavourites } from '../../core/favourites/locateFavourites';
import { readFavourites, writeFavourites } from '../../core/storage/user/favourites';
import { useRuntime } from '../runtime';
import { useShowToast } from '../toast';
import { useChangeUserValue, type UserValue, useUserValue } from './userValue';

export const FAVOURITES: UserValue<readonly LocatedFavourite[]> = {
  name: 'favourites',
  read: async ({ user, airports }) => locateFavourites(airports, await readFavourites(user)),
  write: ({ user }, favourites) => writeFavourites(user, favourites),
};

export const useFavourites = (): UseQueryResult<readonly LocatedFavourite[]> => useUserValue(FAVOURITES);

export function useIsFavourite(icao: string): boolean {
  return useUserValue(FAVOURITES, (list) => list.some((favourite) => favourite.icao === icao)).data ?? false;
}

/** Each resolves to whether the list was saved. */
interface FavouriteActions {
  add(airport: Airport): Promise<boolean>;
  /** Moves a favourite, or puts a removed one back. */
  place(favourite: LocatedFavourite, position?: number): Promise<boolean>;
  remove(icao: string): Promise<boolean>;
}

export function useFavouriteActions(): FavouriteActions {
  const { clock } = useRuntime();
  const change = useChangeUserValue(FAVOURITES);
  const showToast = useShowToast();
  return useMemo(() => {
    const place: FavouriteActions['place'] = (favourite, position) =>
      change((list) => {
        const placed = withFavourite(list, favourite, position);
        if (!placed) showToast({ message: 'Favourites full' });
        return placed ?? list;
      });
    return {
      place,
      add: (airport) => place(favouriteOf(airport, clock.now())),
      remove: (icao) => change((list) => withoutFavourite(list, icao)),
    };
  }, [change, clock, showToast]);
}
