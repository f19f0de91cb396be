// The weather cache: its tables, and its file, which can always be rebuilt.
import { migrate } from '../migrate';
import type { DatabaseOpener, SqlDatabase } from '../sql';
import { createStore, isDamaged, type Store } from '../store';

export const CACHE_FILE_NAME = 'weather.db';

const FIRST_METAR_COLUMNS = `
  airport TEXT NOT NULL, id TEXT NOT NULL, icao TEXT NOT NULL, raw TEXT NOT NULL, status TEXT NOT NULL,
  observedAt INTEGER NOT NULL, auto INTEGER NOT NULL, corrected INTEGER NOT NULL,
  windDirDeg INTEGER, windVariable INTEGER NOT NULL, windKt INTEGER, gustKt INTEGER,
  windFromDeg INTEGER, windToDeg INTEGER,
  visibilitySm REAL, visibilityBound TEXT NOT NULL, minVisibilitySm REAL, minVisibilityDirection TEXT,
  tempC REAL, dewpointC REAL, altimeterHpa REAL,
  layers TEXT NOT NULL, clearSky TEXT, wx TEXT NOT NULL, category TEXT NOT NULL, fetchedAt INTEGER NOT NULL`;

/** Append only: a released migration never changes. */
const MIGRATIONS = [
  `CREATE TABLE asked (
     subject TEXT, airport TEXT, askedAt INTEGER NOT NULL, offered INTEGER NOT NULL,
     PRIMARY KEY (subject, airport)
   ) WITHOUT ROWID;
   CREATE TABLE latest_metar (${FIRST_METAR_COLUMNS}, PRIMARY KEY (airport)) WITHOUT ROWID;
   CREATE TABLE metar_history (
     hour INTEGER, ${FIRST_METAR_COLUMNS}, PRIMARY KEY (hour, airport, observedAt)
   ) WITHOUT ROWID;
   CREATE TABLE latest_taf (
     airport TEXT PRIMARY KEY, id TEXT NOT NULL, icao TEXT NOT NULL, raw TEXT NOT NULL, status TEXT NOT NULL,
     amended INTEGER NOT NULL, corrected INTEGER NOT NULL, issuedAt INTEGER NOT NULL,
     validFrom INTEGER NOT NULL, validTo INTEGER NOT NULL, periods TEXT NOT NULL, fetchedAt INTEGER NOT NULL
   );
   CREATE TABLE notam (
     id TEXT, icao TEXT, number TEXT NOT NULL, validFrom INTEGER NOT NULL, validTo INTEGER,
     permanent INTEGER NOT NULL, estimatedEnd INTEGER NOT NULL, text TEXT NOT NULL, fetchedAt INTEGER NOT NULL,
     PRIMARY KEY (icao, id)
   );
   CREATE TABLE flight_movement (
     id TEXT, icao TEXT, direction TEXT NOT NULL, scheduled INTEGER NOT NULL, flightNo TEXT NOT NULL,
     otherIcao TEXT NOT NULL, status TEXT NOT NULL, PRIMARY KEY (icao, id)
   );
   CREATE TABLE clock_check (
     only INTEGER PRIMARY KEY CHECK (only = 1), sourceTime INTEGER NOT NULL, deviceTime INTEGER NOT NULL
   )`,
];

export function createCacheStore({ open, remove }: DatabaseOpener): Store {
  async function openCache(damaged: boolean): Promise<SqlDatabase> {
    if (damaged) await remove(CACHE_FILE_NAME);
    const db = await open(CACHE_FILE_NAME);
    try {
      await migrate(db, MIGRATIONS);
      return db;
    } catch (error) {
      const rebuild = !damaged && (await isDamaged(db));
      await db.close();
      if (!rebuild) throw error;
      return openCache(true);
    }
  }
  return createStore(openCache);
}
