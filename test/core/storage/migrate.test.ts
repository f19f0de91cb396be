import { expect, test } from 'vitest';
import { migrate, versionOf } from '../../../core/storage/migrate';
import { openNodeDatabase } from '../../stand-ins/nodeDatabase';

const FIRST = "CREATE TABLE note (text); INSERT INTO note VALUES ('kept')";

test('runs only the migrations that a file has not had', async () => {
  const db = openNodeDatabase();
  await migrate(db, [FIRST]);
  await migrate(db, [FIRST, 'ALTER TABLE note ADD pinned DEFAULT 0']);
  expect(await db.all('SELECT * FROM note')).toEqual([{ text: 'kept', pinned: 0 }]);
});

test('a migration that fails halfway leaves the file as it was', async () => {
  const db = openNodeDatabase();
  await expect(migrate(db, [FIRST, 'DELETE FROM note; DROP TABLE absent'])).rejects.toThrow();
  expect(await db.all('SELECT * FROM note')).toEqual([{ text: 'kept' }]);
  expect(await versionOf(db)).toBe(1);
});
