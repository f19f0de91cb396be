import { cpSync, existsSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { AIRPORTS_FILE_NAME } from '../../../core/storage/airportStore';
import { CACHE_FILE_NAME } from '../../../core/storage/cache/cacheStore';
import { readHistory, storeMetars } from '../../../core/storage/cache/history';
import { readFavourites, writeFavourites } from '../../../core/storage/user/favourites';
import { readSettings, writeSettings } from '../../../core/storage/user/settings';
import { hasUntoldLoss, markLossTold, userFileName } from '../../../core/storage/user/userStore';
import { MINUTE_MS } from '../../../core/time/durations';
import { filedMetar, scratchStorage } from '../scratchStorage';

const NOW = Date.UTC(2027, 2, 1, 12);
const PAGE_BYTES = 4096;
const FAVOURITES = [{ icao: 'KSFO', addedAt: NOW, name: 'San Francisco', lat: 37.6, lon: -122.4 }];
const METAR = filedMetar('KSFO', NOW, '10SM CLR');

const DAMAGE = {
  overwritten: (path) => writeFileSync(path, 'not a database'.repeat(500)),
  'cut short': (path) => truncateSync(path, PAGE_BYTES * 2),
  'garbled past its first pages': (path) =>
    writeFileSync(path, readFileSync(path).fill(0xa5, PAGE_BYTES * 2)),
};

async function usedStorage() {
  const storage = scratchStorage();
  const { user, cache, airports, quit } = storage.launch();
  await writeFavourites(user, FAVOURITES);
  await storeMetars(cache, [METAR]);
  await findAirport(airports, 'KSFO');
  await quit();
  return storage;
}

describe.each(Object.entries(DAMAGE))('a file that is %s', (_, damage) => {
  test("is copied afresh if it holds the airports, leaving the user's data alone", async () => {
    const { launch, pathOf } = await usedStorage();
    damage(pathOf(AIRPORTS_FILE_NAME));
    const { airports, user } = launch();
    expect(await findAirport(airports, 'lhr')).toMatchObject({ icao: 'EGLL' });
    expect(await readFavourites(user)).toEqual(FAVOURITES);
  });

  test("is rebuilt if it holds the weather, leaving the user's data alone", async () => {
    const { launch, pathOf } = await usedStorage();
    damage(pathOf(CACHE_FILE_NAME));
    const { cache, user } = launch();
    expect(await readHistory(cache, 'KSFO', NOW)).toEqual([]);
    await storeMetars(cache, [METAR]);
    expect(await readHistory(cache, 'KSFO', NOW)).toHaveLength(1);
    expect(await readFavourites(user)).toEqual(FAVOURITES);
    expect(await hasUntoldLoss(user)).toBe(false);
  });

  test("is kept aside if it holds the user's data, and the user is told once", async () => {
    const { launch, pathOf } = await usedStorage();
    damage(pathOf(userFileName(1)));
    const damaged = readFileSync(pathOf(userFileName(1)));

    const first = launch();
    expect(await readFavourites(first.user)).toEqual([]);
    expect(await hasUntoldLoss(first.user)).toBe(true);
    await markLossTold(first.user);
    await writeFavourites(first.user, FAVOURITES);
    await first.quit();

    const { user } = launch();
    expect(await hasUntoldLoss(user)).toBe(false);
    expect(await readFavourites(user)).toEqual(FAVOURITES);
    expect(readFileSync(pathOf(userFileName(1))).equals(damaged)).toBe(true);
  });
});

test("a passing fault is not taken for damage: the user's file is used again once it ends", async () => {
  const { launch, databases } = await usedStorage();
  let failing = true;
  const { user } = launch({
    ...databases,
    async open(name) {
      const db = await databases.open(name);
      return {
        ...db,
        all: (sql, params) => (failing ? Promise.reject(new Error('disk I/O error')) : db.all(sql, params)),
      };
    },
  });
  await expect(readFavourites(user)).rejects.toThrow('disk I/O error');
  failing = false;
  expect(await readFavourites(user)).toEqual(FAVOURITES);
});

test('a restart in the middle of a write finds the data as it was before', async () => {
  const running = await usedStorage();
  const crashed = scratchStorage();
  const { user } = running.launch();
  // A tiny page cache spills the unfinished write into the file, and a copy taken then is what a crash leaves.
  await user.exec('PRAGMA cache_size = 1');
  await user.transaction(async (db) => {
    await db.run('DELETE FROM favourite');
    await db.run("INSERT INTO favourite VALUES ('EGLL', 0, 0, ?, 0, 0)", ['x'.repeat(500_000)]);
    cpSync(running.folder, crashed.folder, { recursive: true });
  });

  expect(existsSync(crashed.pathOf(`${userFileName(1)}-journal`))).toBe(true);
  expect(await readFavourites(crashed.launch().user)).toEqual(FAVOURITES);
});

test('on a full disk a write fails whole, what was stored stays, and writing works again with room', async () => {
  const { user, cache } = (await usedStorage()).launch();
  const longer = [...FAVOURITES, { ...FAVOURITES[0], icao: 'EGLL', name: 'x'.repeat(50_000) }];
  const reports = Array.from({ length: 300 }, (_, index) =>
    filedMetar('KSFO', NOW - (index + 1) * MINUTE_MS, '10SM CLR'),
  );
  for (const store of [user, cache]) await store.exec('PRAGMA max_page_count = 1');

  await expect(writeFavourites(user, longer)).rejects.toThrow('full');
  await expect(cache.transaction((db) => storeMetars(db, reports))).rejects.toThrow('full');
  expect(await readFavourites(user)).toEqual(FAVOURITES);
  expect(await readHistory(cache, 'KSFO', NOW)).toHaveLength(1);

  await user.exec('PRAGMA max_page_count = 100000');
  await writeFavourites(user, longer);
  expect(await readFavourites(user)).toEqual(longer);
});

test('a copy of the airports that was interrupted is made again', async () => {
  const { launch, databases, pathOf } = scratchStorage();
  const copyTo = vi.fn(databases.bundledAirports.copyTo).mockImplementationOnce(async (name) => {
    writeFileSync(pathOf(name), 'SQLite format 3');
    throw new Error('No space left on device');
  });
  const { airports } = launch({ ...databases, bundledAirports: { ...databases.bundledAirports, copyTo } });
  await expect(findAirport(airports, 'lhr')).rejects.toThrow('No space');
  expect(await findAirport(airports, 'lhr')).toMatchObject({ icao: 'EGLL' });
});

test('the airports are copied again only when an update brings another version', async () => {
  const { launch, databases } = await usedStorage();
  const copyTo = vi.fn(databases.bundledAirports.copyTo);
  const copiesAfterLaunching = async (version) => {
    const { airports, quit } = launch({ ...databases, bundledAirports: { version, copyTo } });
    await findAirport(airports, 'lhr');
    await quit();
    return copyTo.mock.calls.length;
  };
  expect(await copiesAfterLaunching(databases.bundledAirports.version)).toBe(0);
  expect(await copiesAfterLaunching('ffffffff')).toBe(1);
  expect(await copiesAfterLaunching('ffffffff')).toBe(1);
});

test('an invalid setting reads as its default, and the others stand', async () => {
  const { user } = scratchStorage().launch();
  await writeSettings(user, { ...DEFAULT_SETTINGS, tempUnit: 'F', windUnit: 'm/s', refreshMin: 0 });
  await user.run("UPDATE settings SET windUnit = 'furlongs', visUnit = NULL, altUnit = 7");
  expect(await readSettings(user)).toEqual({ ...DEFAULT_SETTINGS, tempUnit: 'F', refreshMin: 0 });
});
