// Brings a database up to date. Its version is the number of migrations that it has had.
import type { SqlDatabase } from './sql';
import { inTransaction } from './store';

export async function versionOf(db: SqlDatabase): Promise<number> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrate(db: SqlDatabase, migrations: readonly string[]): Promise<void> {
  for (let version = await versionOf(db); version < migrations.length; version++) {
    await inTransaction(db, () => db.exec(`${migrations[version]}; PRAGMA user_version = ${version + 1}`));
  }
}
