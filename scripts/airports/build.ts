// Builds the airport database: npm run airports -- <folder> [--date YYYY-MM-DD] [--out <folder>]
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { toDatabaseFile } from './database';
import { toEntries } from './entries';
import { readSource, Refusal } from './source';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { date: { type: 'string' }, out: { type: 'string', default: 'assets' } },
});
const [folder] = positionals;
if (!folder) throw new Refusal('Name the folder that holds the OurAirports files.');
const entries = toEntries(readSource(folder));
const file = toDatabaseFile(entries);
const version = createHash('sha256').update(file).digest('hex').slice(0, 10);
const manifestPath = join(values.out, 'airports.json');
const previous = existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : null;
const dataDate =
  values.date ?? (previous?.version === version ? previous.dataDate : new Date().toISOString().slice(0, 10));
mkdirSync(values.out, { recursive: true });
writeFileSync(join(values.out, 'airports.db.new'), file);
renameSync(join(values.out, 'airports.db.new'), join(values.out, 'airports.db'));
writeFileSync(manifestPath, `${JSON.stringify({ version, dataDate }, null, 2)}\n`);
console.log(`${entries.length} airports, ${(file.length / 1e6).toFixed(1)} MB, data of ${dataDate}`);
