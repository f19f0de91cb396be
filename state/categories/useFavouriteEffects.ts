// What rules that are not yet saved would do to the favourites, in their latest weather.
import { type Effect, effectsOn } from '../../core/category/editor/effects';
import type { CategoryRules } from '../../core/category/rules';
import { useNow } from '../useNow';
import { useFavourites } from '../user/useFavourites';
import { useRules } from '../user/useRules';
import type { Feed } from '../weather/useFeed';
import { useMetars } from '../weather/useLatest';

export interface FavouriteEffects {
  /** For those with weather to rate. */
  effects: Effect[];
  favouriteCount: number;
  feed: Feed;
}

const NONE: never[] = [];

export function useFavouriteEffects(draft: CategoryRules): FavouriteEffects {
  const favourites = useFavourites().data ?? NONE;
  const { latest, feed } = useMetars(favourites);
  const codes = favourites.map(({ icao }) => icao);
  const effects = effectsOn(codes, latest, { saved: useRules(), draft, now: useNow() });
  return { effects, favouriteCount: codes.length, feed };
}
