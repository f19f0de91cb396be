// The app's SQL interface on expo-sqlite.
import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import assetId from '../assets/airports.db';
import airportData from '../assets/airports.json';
import type { DatabaseOpener, SqlDatabase } from '../core/storage/sql';

// The WebAssembly build fails when two files are opened at once.
const files = new Mutex();

async function open(name: string): Promise<SqlDatabase> {
  const database = await files.runExclusive(() => openDatabaseAsync(name));
  return {
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
    run: async (sql, params = []) => (await database.runAsync(sql, [...params])).changes,
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export const expoDatabases: DatabaseOpener = {
  open,
  remove: (name) => files.runExclusive(() => deleteDatabaseAsync(name)),
  bundledAirports: {
    version: airportData.version,
    copyTo: (name) =>
      files.runExclusive(() => importDatabaseFromAssetAsync(name, { assetId, forceOverwrite: true })),
  },
};
