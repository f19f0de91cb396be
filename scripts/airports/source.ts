// Reads the five OurAirports files. Every value stays text: Namibia's code is NA, and 1E2 is an ident.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { csvParseRows } from 'd3-dsv';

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
  if (!existsSync(path)) throw new Error(`${file} is missing from ${folder}.`);
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${file} is not UTF-8 text.`);
  }
}

const NUMBER_COLUMN = /^(id|airport_ref|lighted|closed)$|_(deg|ft|mhz)$/;

const tidy = (cell: string): string => cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function readTable<File extends FileName>(folder: string, file: File): SourceRow<File>[] {
  const [titles = [], ...rows] = csvParseRows(readText(folder, file).normalize(), (cells) => cells.map(tidy));
  const header = titles.map((title) => title.toLowerCase());
  const columns: readonly string[] = COLUMNS[file];
  const missing = columns.filter((column) => !header.includes(column));
  if (missing.length) throw new Error(`The comma-separated header of ${file} lacks ${missing.join(', ')}.`);

  return rows.flatMap((cells, index) => {
    if (!cells.some(Boolean)) return [];
    const where = `Row ${index + 2} of ${file}`;
    if (cells.length !== header.length) {
      throw new Error(`${where} has ${cells.length} comma-separated values for ${header.length} columns.`);
    }
    const values = columns.map((column) => {
      const value = cells[header.indexOf(column)];
      if (!value || !NUMBER_COLUMN.test(column)) return [column, value];
      if (!Number.isFinite(Number(value))) {
        throw new Error(`${where} has the ${column} "${value}", which is not a plain number.`);
      }
      // One spelling for each number, so that the id 7.0 still joins with 7.
      return [column, String(Number(value))];
    });
    return Object.fromEntries(values) as SourceRow<File>;
  });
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

/** An empty value is unknown, never 0. */
export const numberOrNull = (text: string): number | null => (text === '' ? null : Number(text));
