// The file of the user's own data. An unreadable one is never deleted: it stays where it is, and the next name is used.
import { migrate } from '../migrate';
import type { DatabaseOpener, SqlDatabase } from '../sql';
import { createStore, isDamaged, type Store } from '../store';
import { USER_MIGRATIONS } from './userSchema';

export const userFileName = (generation: number): string => `user-${generation}.db`;

export function createUserStore({ open }: DatabaseOpener): Store {
  async function openFirstReadable(generation: number): Promise<SqlDatabase> {
    const db = await open(userFileName(generation));
    if (await isDamaged(db)) {
      await db.close();
      return openFirstReadable(generation + 1);
    }
    try {
      await migrate(db, USER_MIGRATIONS);
      if (generation > 1)
        await db.run('INSERT OR IGNORE INTO unreadable_file VALUES (?, 0)', [userFileName(generation - 1)]);
      return db;
    } catch (error) {
      await db.close();
      throw error;
    }
  }
  return createStore(() => openFirstReadable(1));
}

export async function hasUntoldLoss(db: SqlDatabase): Promise<boolean> {
  return (await db.all('SELECT 1 FROM unreadable_file WHERE NOT userTold')).length > 0;
}

export async function markLossTold(db: SqlDatabase): Promise<void> {
  await db.run('UPDATE unreadable_file SET userTold = 1');
}
