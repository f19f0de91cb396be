// Joins each field that is kept with what the source's other files say of it.
import { groupBy, keyBy } from 'es-toolkit';
import type { Facilities } from '../../core/airports/facilities';
import type { Position } from '../../core/geo/greatCircle';
import { toFrequencies } from './frequencies';
import { toRunways } from './runways';
import { type Field, selectFields } from './select';
import { numberOrNull, type Source, type SourceAirport, type SourceRow } from './source';
import { type Town, townFinder } from './towns';

export interface JoinedField extends Field, Facilities, Position {
  country: SourceRow<'countries.csv'>;
  region?: SourceRow<'regions.csv'>;
  town: Town | null;
}

/** How the code of a country's "(unassigned)" region ends. */
const UNASSIGNED = '-U-A';

function degrees(row: SourceAirport, column: 'latitude_deg' | 'longitude_deg', limit: number): number {
  const value = numberOrNull(row[column]);
  if (value === null || Math.abs(value) > limit) {
    throw new Error(`airports.csv gives ${row.ident} the ${column} "${row[column]}".`);
  }
  return value;
}

export function joinFields(source: Source): JoinedField[] {
  const frequencyRows = groupBy(source.frequencies, (row) => row.airport_ref);
  const runwayRows = groupBy(source.runways, (row) => row.airport_ref);
  const countries = keyBy(source.countries, (row) => row.code);
  const regions = keyBy(
    source.regions.filter((row) => !row.code.endsWith(UNASSIGNED)),
    (row) => row.code,
  );
  const townOf = townFinder(source.airports);

  const fields = selectFields(source.airports, (id) => id in frequencyRows);
  if (!fields.length) throw new Error('airports.csv holds no open airport with a code.');
  return fields.map((field) => {
    const { id, ident, iso_country, iso_region } = field.row;
    const country = countries[iso_country];
    if (!country) throw new Error(`countries.csv lacks "${iso_country}", the country of ${ident}.`);
    return {
      ...field,
      lat: degrees(field.row, 'latitude_deg', 90),
      lon: degrees(field.row, 'longitude_deg', 180),
      frequencies: toFrequencies(frequencyRows[id] ?? []),
      runways: toRunways(runwayRows[id] ?? []),
      country,
      region: regions[iso_region],
      town: townOf(field.row),
    };
  });
}
