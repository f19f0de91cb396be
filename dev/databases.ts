// The real databases, except that the weather cache is emptied when the source changes.
import { CACHE_FILE_NAME } from '../core/storage/cache/cacheStore';
import type { DatabaseOpener } from '../core/storage/sql';
import { expoDatabases } from '../platform/expoDatabases';

const CACHED_SOURCE_KEY = 'dev.cachedSource';

export function databasesFor(sourceName: string): DatabaseOpener {
  return {
    ...expoDatabases,
    async open(name) {
      if (name === CACHE_FILE_NAME && localStorage.getItem(CACHED_SOURCE_KEY) !== sourceName) {
        await expoDatabases.remove(name);
        localStorage.setItem(CACHED_SOURCE_KEY, sourceName);
      }
      return expoDatabases.open(name);
    },
  };
}
