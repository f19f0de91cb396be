// The device's copy of the bundled airport database.
import { versionOf } from './migrate';
import type { DatabaseOpener, SqlDatabase } from './sql';
import { createStore, type Store } from './store';

export const AIRPORTS_FILE_NAME = 'airports.db';
const PAGE_CACHE_KIB = 20_000;

export function createAirportStore({ open, remove, bundledAirports }: DatabaseOpener): Store {
  // Stamped on the copy once it is whole, so an older copy and an interrupted one are both replaced.
  const stamp = parseInt(bundledAirports.version.slice(0, 7), 16) + 1;

  async function replace(outdated: SqlDatabase): Promise<SqlDatabase> {
    await outdated.close();
    await remove(AIRPORTS_FILE_NAME);
    await bundledAirports.copyTo(AIRPORTS_FILE_NAME);
    const db = await open(AIRPORTS_FILE_NAME);
    try {
      await db.exec(`PRAGMA user_version = ${stamp}`);
      return db;
    } catch (error) {
      await db.close();
      throw error;
    }
  }

  return createStore(async (damaged) => {
    const found = await open(AIRPORTS_FILE_NAME);
    const usable = !damaged && (await versionOf(found).catch(() => null)) === stamp;
    const db = usable ? found : await replace(found);
    await db.exec(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`).catch(() => {
      // Only a damaged file refuses this, and its first query has it replaced.
    });
    return db;
  });
}
