// The favourites table.
import type { Favourite } from '../../favourites/favourites';
import { type Fields, insertRows, toRows } from '../records';
import type { SqlDatabase } from '../sql';
import type { Store } from '../store';

const FIELDS: Fields<Favourite & { position: number }> = {
  icao: 'plain',
  position: 'plain',
  addedAt: 'plain',
  name: 'plain',
  lat: 'plain',
  lon: 'plain',
};

export function readFavourites(db: SqlDatabase): Promise<Favourite[]> {
  return db.all('SELECT icao, addedAt, name, lat, lon FROM favourite ORDER BY position');
}

/** Rewriting the whole short list is what keeps positions contiguous. */
export function writeFavourites(store: Store, favourites: readonly Favourite[]): Promise<void> {
  const positioned = favourites.map((favourite, position) => ({ ...favourite, position }));
  return store.transaction(async (db) => {
    await db.run('DELETE FROM favourite');
    await db.run(insertRows('favourite', FIELDS), [toRows(positioned, FIELDS)]);
  });
}
