// The app's database files in a folder on disk, opened with better-sqlite3.
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import airportData from '../../assets/airports.json';
import type { DatabaseOpener } from '../../core/storage/sql';
import { AIRPORTS_FILE, openNodeDatabase } from './nodeDatabase';

export function createNodeDatabases(folder: string): DatabaseOpener {
  return {
    open: async (name) => openNodeDatabase(join(folder, name)),
    remove: async (name) => rmSync(join(folder, name)),
    bundledAirports: {
      version: airportData.version,
      copyTo: async (name) => copyFileSync(AIRPORTS_FILE, join(folder, name)),
    },
  };
}
