// Decides which of the source's fields the app keeps, and gives each its four-character codes.
import type { AirportType } from '../../core/airports/types';
import type { SourceAirport } from './source';

export interface Field {
  row: SourceAirport;
  type: AirportType;
  /** Its key comes first. */
  stationCodes: string[];
}

const TYPES: Record<string, AirportType> = {
  large_airport: 'large',
  medium_airport: 'medium',
  small_airport: 'small',
  seaplane_base: 'seaplane',
  heliport: 'heliport',
};
const WITHDRAWN = /[[(]\W*(duplicate|deleted?|spam)\b/i;
const STATION_CODE = /^[A-Z0-9]{4}$/;
const PLACEHOLDER_CODES = ['XXXX', 'ZZZZ'];

/** NOAA files a field of the contiguous United States under K and its three-character local code. */
function kCode({ iso_country, iso_region, local_code }: SourceAirport): string {
  const contiguous = iso_country === 'US' && iso_region !== 'US-AK' && iso_region !== 'US-HI';
  return contiguous && local_code.length === 3 ? `K${local_code}` : '';
}

const CLAIMS: ((row: SourceAirport) => string)[] = [
  (row) => row.icao_code,
  (row) => row.gps_code,
  kCode,
  (row) => row.ident,
];

/** One pass over the whole table for each kind of claim, so that a weak claim never takes another's code. */
function handOutCodes(fields: readonly Field[]): void {
  const taken = new Set(PLACEHOLDER_CODES);
  for (const claim of CLAIMS) {
    for (const field of fields) {
      const code = claim(field.row).toUpperCase();
      if (!STATION_CODE.test(code) || taken.has(code)) continue;
      taken.add(code);
      field.stationCodes.push(code);
    }
  }
}

function isWorthKeeping({ row, type, stationCodes }: Field, hasFrequency: boolean): boolean {
  if (!stationCodes.length) return false;
  if (type === 'large' || type === 'medium' || row.icao_code || row.iata_code || hasFrequency) return true;
  const hasFourLetters = stationCodes.some((code) => /^[A-Z]{4}$/.test(code));
  // Brazil gives four letters to every rooftop pad, and these would fill São Paulo's Nearby list.
  if (type === 'heliport') return hasFourLetters && row.iso_country !== 'BR';
  return hasFourLetters || stationCodes.includes(kCode(row));
}

export function selectFields(rows: readonly SourceAirport[], hasFrequency: (id: string) => boolean): Field[] {
  const sizes = Object.values(TYPES);
  const fields = rows
    .flatMap((row): Field[] => {
      const type = TYPES[row.type];
      return type && row.iso_country !== 'ZZ' && !WITHDRAWN.test(row.name)
        ? [{ row, type, stationCodes: [] }]
        : [];
    })
    // Of two equal claims, the larger field's wins, then the older entry's, whatever the order of the file.
    .sort((a, b) => sizes.indexOf(a.type) - sizes.indexOf(b.type) || Number(a.row.id) - Number(b.row.id));
  handOutCodes(fields);
  return fields.filter((field) => isWorthKeeping(field, hasFrequency(field.row.id)));
}
