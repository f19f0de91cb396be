// A phone's storage, as real SQLite files in a folder that can run out of room. It is wiped after each test.
import { mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DatabaseOpener, SqlDatabase } from '../../../core/storage/sql';
import { createNodeDatabases } from '../../stand-ins/nodeDatabases';

const CUT_COPY_BYTES = 100_000;

let wipe = async () => {};
afterEach(() => wipe());

const refuse = () => Promise.reject(new Error('database or disk is full'));

/** A little room holds the user's data, but not the airports. */
export function createDisk(room: 'plenty' | 'little' | 'none' = 'plenty') {
  const folder = mkdtempSync(join(tmpdir(), 'ceilo-native-'));
  const { open, remove, bundledAirports } = createNodeDatabases(folder);
  const opened: SqlDatabase[] = [];
  const databases: DatabaseOpener = {
    async open(name) {
      const db = await open(name);
      opened.push(db);
      return {
        ...db,
        run: (sql, params) => (disk.room === 'none' ? refuse() : db.run(sql, params)),
        exec: (sql) => (disk.room === 'none' && sql === 'COMMIT' ? refuse() : db.exec(sql)),
      };
    },
    remove,
    bundledAirports: {
      ...bundledAirports,
      async copyTo(name) {
        await bundledAirports.copyTo(name);
        if (disk.room === 'plenty') return;
        truncateSync(join(folder, name), CUT_COPY_BYTES);
        return refuse();
      },
    },
  };
  wipe = async () => {
    for (const db of opened) await db.close();
    rmSync(folder, { recursive: true, force: true });
    await AsyncStorage.clear();
  };
  const disk = { room, folder, databases, opened };
  return disk;
}
