// The app's three stores in a folder that lasts for one test.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { decodeMetar } from '../../core/reports/decode/decodeMetar';
import { createAirportStore } from '../../core/storage/airportStore';
import { createCacheStore } from '../../core/storage/cache/cacheStore';
import type { DatabaseOpener } from '../../core/storage/sql';
import { createUserStore } from '../../core/storage/user/userStore';
import { createNodeDatabases } from '../stand-ins/nodeDatabases';
import { timeGroup } from '../stand-ins/reportTimes';

export function scratchStorage() {
  const folder = mkdtempSync(join(tmpdir(), 'ceilo-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const databases = createNodeDatabases(folder);

  function launch(opener: DatabaseOpener = databases) {
    const stores = {
      user: createUserStore(opener),
      cache: createCacheStore(opener),
      airports: createAirportStore(opener),
    };
    const quit = async () => void (await Promise.all(Object.values(stores).map((store) => store.close())));
    onTestFinished(quit);
    return { ...stores, quit };
  }

  return { folder, databases, launch, pathOf: (name: string) => join(folder, name) };
}

export function filedMetar(icao: string, time: number, body: string) {
  return {
    ...decodeMetar(`${icao} ${timeGroup(time)} ${body}`, { icao, referenceTime: time, fetchedAt: time }),
    airport: icao,
  };
}
