// Joins the source's files into one entry for each airport, in order of importance.
import { groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit';
import { CODE_KIND } from '../../core/airports/codeKinds';
import type { Facilities } from '../../core/airports/facilities';
import type { Airport } from '../../core/airports/types';
import { toFrequencies } from './frequencies';
import { importance, reportChance } from './importance';
import { longestRunwayFt, toRunways } from './runways';
import { type Field, selectFields } from './select';
import { numberOrNull, Refusal, type Source, type SourceAirport } from './source';

export interface Entry extends Facilities {
  airport: Airport;
  codes: { code: string; kind: number }[];
}

function degrees(row: SourceAirport, column: 'latitude_deg' | 'longitude_deg', limit: number): number {
  const value = numberOrNull(row[column]);
  if (value === null || Math.abs(value) > limit) {
    throw new Refusal(`airports.csv gives ${row.ident} the ${column} "${row[column]}".`);
  }
  return value;
}

function codesOf({ row, stationCodes }: Field): Entry['codes'] {
  const codes = [
    ...stationCodes.map((code, index) => ({ code, kind: index ? CODE_KIND.station : CODE_KIND.key })),
    { code: row.iata_code, kind: CODE_KIND.iata },
    { code: row.local_code.toUpperCase().replace(/[\s-]/g, ''), kind: CODE_KIND.local },
    ...row.keywords
      .split(/\s*,\s*/)
      .filter((word) => /^[A-Z0-9]{3,4}$/.test(word))
      .map((code) => ({ code, kind: CODE_KIND.keyword })),
  ];
  return uniqBy(
    codes.filter(({ code }) => code),
    ({ code }) => code,
  );
}

export function toEntries(source: Source): Entry[] {
  const frequencyRows = groupBy(source.frequencies, (row) => row.airport_ref);
  const runwayRows = groupBy(source.runways, (row) => row.airport_ref);
  const countries = keyBy(source.countries, (row) => row.code);
  const regions = keyBy(source.regions, (row) => row.code);

  const fields = selectFields(source.airports, (id) => id in frequencyRows).map((field) => {
    const facilities = {
      frequencies: toFrequencies(frequencyRows[field.row.id] ?? []),
      runways: toRunways(runwayRows[field.row.id] ?? []),
    };
    return { field, facilities, icao: field.stationCodes[0]!, order: -importance(field, facilities) };
  });
  if (!fields.length) throw new Refusal('airports.csv holds no open airport with a code.');

  return sortBy(fields, ['order', 'icao']).map(({ field, facilities, icao }, index) => {
    const { row, type, stationCodes } = field;
    const country = countries[row.iso_country];
    if (!country) throw new Refusal(`countries.csv lacks "${row.iso_country}", the country of ${row.ident}.`);
    const region = row.iso_region.endsWith('-U-A') ? undefined : regions[row.iso_region];
    const airport: Airport = {
      rank: index + 1,
      icao,
      stationCodes,
      iata: row.iata_code || null,
      name: row.name,
      city: row.municipality || null,
      region: region?.name ?? null,
      country: country.code,
      countryName: country.name,
      lat: degrees(row, 'latitude_deg', 90),
      lon: degrees(row, 'longitude_deg', 180),
      elevationFt: numberOrNull(row.elevation_ft),
      type,
      longestRunwayFt: type === 'heliport' ? null : longestRunwayFt(facilities.runways),
      reportChance: reportChance(type, facilities),
    };
    return { airport, ...facilities, codes: codesOf(field) };
  });
}
