// One database file as the app uses it: opened on first use, one task at a time, and replaced when damaged.
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { SqlDatabase } from './sql';

type Task<Result> = (db: SqlDatabase) => Promise<Result>;

export interface Store extends SqlDatabase {
  /** Keeps all of the task's writes or none. The task must use the database that it is given. */
  transaction<Result>(task: Task<Result>): Promise<Result>;
}

/** SQLite's words for a broken file, as opposed to a full disk or a passing fault. */
function tellsOfDamage(error: unknown): boolean {
  return /malformed|not a database/.test(String(error));
}

export async function isDamaged(db: SqlDatabase): Promise<boolean> {
  try {
    const [row] = await db.all<{ quick_check: string }>('PRAGMA quick_check(1)');
    return row?.quick_check !== 'ok';
  } catch {
    // A failed query can lose SQLite's reason when expo-sqlite finalises it. exec passes the reason on.
    return db.exec('PRAGMA quick_check(1)').then(() => false, tellsOfDamage);
  }
}

export async function inTransaction<Result>(db: SqlDatabase, task: Task<Result>): Promise<Result> {
  await db.exec('BEGIN');
  try {
    const result = await task(db);
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // After some faults, such as a full disk, SQLite has rolled back already.
    await db.exec('ROLLBACK').catch(noop);
    throw error;
  }
}

/** `open` is told when the file last opened turned out to be damaged. If it fails, the next task tries it again. */
export function createStore(open: (damaged: boolean) => Promise<SqlDatabase>): Store {
  const mutex = new Mutex();
  let current: SqlDatabase | null = null;

  async function close(): Promise<void> {
    const closing = current;
    current = null;
    await closing?.close();
  }

  function perform<Result>(task: Task<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      const db = (current ??= await open(false));
      try {
        return await task(db);
      } catch (error) {
        if (!(await isDamaged(db))) throw error;
        await close();
        return task((current = await open(true)));
      }
    });
  }

  return {
    all: (sql, params) => perform((db) => db.all(sql, params)),
    run: (sql, params) => perform((db) => db.run(sql, params)),
    exec: (sql) => perform((db) => db.exec(sql)),
    transaction: (task) => perform((db) => inTransaction(db, task)),
    close: () => mutex.runExclusive(close),
  };
}
