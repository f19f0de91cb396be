// Reads the five OurAirports files. Every value stays text: Namibia's code is NA, and 1E2 is an ident.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { csvParse } from 'd3-dsv';

/** A fault in the input, told to the maintainer without a stack trace. */
export class Refusal extends Error {}

// prettier-ignore
const COLUMNS = {
  'airports.csv': [
    'id', 'ident', 'type', 'name', 'latitude_deg', 'longitude_deg', 'elevation_ft', 'iso_country', 'iso_region',
    'municipality', 'scheduled_service', 'icao_code', 'iata_code', 'gps_code', 'local_code', 'keywords',
  ],
  'airport-frequencies.csv': ['airport_ref', 'type', 'description', 'frequency_mhz'],
  'runways.csv': ['airport_ref', 'length_ft', 'width_ft', 'surface', 'lighted', 'closed', 'le_ident', 'he_ident'],
  'countries.csv': ['code', 'name', 'keywords'],
  'regions.csv': ['code', 'name', 'keywords'],
} as const;

type FileName = keyof typeof COLUMNS;
export type SourceRow<File extends FileName> = Record<(typeof COLUMNS)[File][number], string>;
export type SourceAirport = SourceRow<'airports.csv'>;

export interface Source {
  airports: SourceAirport[];
  frequencies: SourceRow<'airport-frequencies.csv'>[];
  runways: SourceRow<'runways.csv'>[];
  countries: SourceRow<'countries.csv'>[];
  regions: SourceRow<'regions.csv'>[];
}

function readText(folder: string, file: FileName): string {
  const path = join(folder, file);
  if (!existsSync(path)) throw new Refusal(`${file} is missing from ${folder}.`);
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(`${file} is not UTF-8 text.`);
  }
}

function readTable<File extends FileName>(folder: string, file: File): SourceRow<File>[] {
  const rows = csvParse(readText(folder, file).normalize());
  const columns: readonly string[] = COLUMNS[file];
  const missing = columns.filter((column) => !rows.columns.includes(column));
  if (missing.length) throw new Refusal(`${file} has no column named ${missing.join(', ')}.`);
  return rows.map(
    (row) =>
      Object.fromEntries(
        columns.map((column) => [column, (row[column] ?? '').replace(/\s+/g, ' ').trim()]),
      ) as SourceRow<File>,
  );
}

export function readSource(folder: string): Source {
  return {
    airports: readTable(folder, 'airports.csv'),
    frequencies: readTable(folder, 'airport-frequencies.csv'),
    runways: readTable(folder, 'runways.csv'),
    countries: readTable(folder, 'countries.csv'),
    regions: readTable(folder, 'regions.csv'),
  };
}

/** An empty or unreadable value is unknown, never 0. */
export function numberOrNull(text: string): number | null {
  return text !== '' && Number.isFinite(Number(text)) ? Number(text) : null;
}
