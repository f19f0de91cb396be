// A few invented airports, written out as the five OurAirports files.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { csvFormat } from 'd3-dsv';
import { onTestFinished } from 'vitest';
import { buildAssets } from '../../../scripts/airports/assets';
import { openNodeDatabase } from '../../stand-ins/nodeDatabase';

export const field = (id, ident, more = {}) => ({
  id,
  ident,
  type: 'small_airport',
  name: `Field ${id}`,
  latitude_deg: -22.5,
  longitude_deg: 17.5,
  elevation_ft: '',
  iso_country: 'NA',
  iso_region: 'NA-U-A',
  municipality: '',
  scheduled_service: 'no',
  icao_code: '',
  iata_code: '',
  gps_code: '',
  local_code: '',
  keywords: '',
  ...more,
});

export const frequency = (type, frequency_mhz, description = '') => ({
  airport_ref: 1,
  type,
  description,
  frequency_mhz,
});

export const runway = (le_ident, he_ident, length_ft, surface, more = {}) => ({
  airport_ref: 1,
  le_ident,
  he_ident,
  length_ft,
  surface,
  width_ft: '',
  lighted: 0,
  closed: 0,
  ...more,
});

export function sourceFolder({
  airports = [field(1, 'FYAA')],
  frequencies = [frequency('TWR', 118.1)],
  runways = [runway('09', '27', 3000, 'ASP')],
} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'ceilo-airports-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const countries = [
    { code: 'NA', name: 'Namibia', keywords: '' },
    { code: 'US', name: 'United States', keywords: 'American airports' },
    { code: 'BR', name: 'Brazil', keywords: 'Aeroportos do Brasil' },
  ];
  const regions = [
    { code: 'NA-U-A', name: '(unassigned)', keywords: '' },
    { code: 'US-TX', name: 'Texas', keywords: 'Airports in Texas' },
  ];
  const files = { airports, 'airport-frequencies': frequencies, runways, countries, regions };
  for (const [name, rows] of Object.entries(files))
    writeFileSync(join(folder, `${name}.csv`), csvFormat(rows));
  return folder;
}

export function builtDatabase(tables) {
  const folder = sourceFolder(tables);
  buildAssets(folder, folder);
  const db = openNodeDatabase(join(folder, 'airports.db'));
  onTestFinished(() => db.close());
  return db;
}
