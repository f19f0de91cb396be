// Builds the airport database from a folder of OurAirports files.
import { parseArgs } from 'node:util';
import { buildAssets } from './assets';

const USAGE = 'Usage: npm run airports -- <folder> [--date YYYY-MM-DD] [--out <folder>]';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { date: { type: 'string' }, out: { type: 'string', default: 'assets' } },
  });
  const [folder, ...extra] = positionals;
  if (!folder || extra.length) throw new Error(USAGE);
  const { airports, bytes, version, dataDate } = buildAssets(folder, values.out, values.date);
  console.log(
    `${airports} airports in ${(bytes / 1e6).toFixed(1)} MB, version ${version}, data of ${dataDate}`,
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
