// The app's SQL interface on better-sqlite3, so that Node runs the real queries on the real files.
import Database from 'better-sqlite3';
import type { SqlDatabase, SqlValue } from '../../core/storage/sql';

export const AIRPORTS_FILE = 'assets/airports.db';

export function openNodeDatabase(file = ':memory:', options?: Database.Options): SqlDatabase {
  const database = new Database(file, options);
  // better-sqlite3 turns these on, and expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    all: async <Row>(sql: string, params: readonly SqlValue[] = []) =>
      database.prepare(sql).all(...params) as Row[],
    run: async (sql, params = []) => database.prepare(sql).run(...params).changes,
    exec: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  };
}

export const openBundledAirports = (): SqlDatabase => openNodeDatabase(AIRPORTS_FILE, { readonly: true });
