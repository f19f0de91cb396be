// Writes airports.db and, beside it, airports.json with its version and date.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toDatabaseFile } from './database';
import { toEntries } from './entries';
import { readSource } from './source';

const MAX_BYTES = 12_000_000;
/** Archives often stamp their files with 1970 or 1985, before there was any OurAirports. */
const EARLIEST_DATE = '2007-01-01';

interface Manifest {
  /** Follows the database's content. The app names its copy after it. */
  version: string;
  dataDate: string;
}

const dayOf = (date: Date): string | undefined => date.toJSON()?.slice(0, 10);

const isPlausible = (day: string): boolean =>
  dayOf(new Date(day)) === day && day >= EARLIEST_DATE && new Date(day) <= new Date();

/** The files carry no date. Unchanged data keeps its date, and new data takes the day it was downloaded. */
function dateOf(folder: string, version: string, previous: Manifest | null): string {
  if (previous?.version === version) return previous.dataDate;
  const saved = dayOf(statSync(join(folder, 'airports.csv')).mtime) ?? '';
  if (isPlausible(saved)) return saved;
  // Rather too old than too new.
  if (previous) return previous.dataDate;
  throw new Error('airports.csv has no believable time. Give the date of the data with --date YYYY-MM-DD.');
}

function replaceFile(path: string, content: Buffer | string): void {
  writeFileSync(`${path}.new`, content);
  renameSync(`${path}.new`, path);
}

/** Nothing is written until the whole input has been accepted. */
export function buildAssets(
  folder: string,
  out: string,
  date?: string,
): Manifest & { airports: number; bytes: number } {
  if (date !== undefined && !isPlausible(date)) {
    throw new Error(`--date takes a day up to today, as YYYY-MM-DD, not "${date}".`);
  }
  const entries = toEntries(readSource(folder));
  const file = toDatabaseFile(entries);
  if (file.length > MAX_BYTES)
    throw new Error(`The database would take ${file.length} bytes, over ${MAX_BYTES}.`);

  const manifestPath = join(out, 'airports.json');
  const previous = existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : null;
  const version = createHash('sha256').update(file).digest('hex').slice(0, 10);
  const manifest: Manifest = { version, dataDate: date ?? dateOf(folder, version, previous) };

  mkdirSync(out, { recursive: true });
  replaceFile(join(out, 'airports.db'), file);
  replaceFile(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
  return { ...manifest, airports: entries.length, bytes: file.length };
}
