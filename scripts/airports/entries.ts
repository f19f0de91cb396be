// Joins the source's files into one entry for each airport, in order of importance.
import { groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit';
import { CODE_KIND } from '../../core/airports/codeKinds';
import type { Facilities } from '../../core/airports/facilities';
import { foldCode } from '../../core/airports/search/fold';
import type { Airport } from '../../core/airports/types';
import { toFrequencies } from './frequencies';
import { hasAirlines, importance, reportChance } from './importance';
import { COUNTRY_INITIALS, keywordsOf, placeCodes, placeNames } from './names';
import { longestRunwayFt, toRunways } from './runways';
import { type Names, type SearchText, toSearchText } from './searchText';
import { type Field, selectFields } from './select';
import { servedCities } from './servedCities';
import { numberOrNull, type Source, type SourceAirport, type SourceRow } from './source';
import { translationsOf } from './translations';

export interface Entry extends Facilities {
  airport: Airport;
  codes: { code: string; kind: number }[];
  otherNames: string[];
  search: SearchText;
}

type Place = SourceRow<'countries.csv' | 'regions.csv'>;

interface Joined {
  field: Field;
  airport: Airport;
  facilities: Facilities;
  country: Place;
  region?: Place;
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

const isCode = (keyword: string): boolean => /^[A-Z0-9]{3,4}$/.test(keyword);

function codesOf({ row, type, stationCodes }: Field): Entry['codes'] {
  const codes = [
    ...stationCodes.map((code, index) => ({ code, kind: index ? CODE_KIND.station : CODE_KIND.key })),
    { code: foldCode(row.iata_code), kind: CODE_KIND.iata },
    { code: foldCode(row.local_code), kind: CODE_KIND.local },
    ...[row.ident, ...keywordsOf(row)].filter(isCode).map((code) => ({ code, kind: CODE_KIND.keyword })),
    { code: (type === 'large' && COUNTRY_INITIALS[row.iso_country]) || '', kind: CODE_KIND.country },
  ];
  return uniqBy(codes, ({ code }) => code).filter(({ code }) => code);
}

function toAirport(
  field: Field,
  rank: number,
  facilities: Facilities,
  country: Place,
  region?: Place,
): Airport {
  const { row, type, stationCodes } = field;
  if (!row.name) throw new Error(`airports.csv gives ${row.ident} no name.`);
  return {
    rank,
    icao: stationCodes[0]!,
    stationCodes,
    iata: foldCode(row.iata_code) || null,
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
}

function toEntry(
  { field, airport, facilities, country, region }: Joined,
  airlineAirports: readonly Airport[],
): Entry {
  const { row } = field;
  const codes = codesOf(field);
  const names: Names = {
    keywords: keywordsOf(row).filter((keyword) => !isCode(keyword)),
    regions: region ? placeNames(region) : [],
    countries: placeNames(country),
    codes: codes.filter(({ kind }) => kind !== CODE_KIND.local).map(({ code }) => code),
    placeCodes: placeCodes(country.code, row.iso_region),
    translations: translationsOf(airport, keywordsOf(row)),
    servedCities: servedCities(airport, airlineAirports),
  };
  const otherCodes = codes.filter(({ kind }) => kind > CODE_KIND.iata && kind < CODE_KIND.country);
  const otherNames = [
    ...otherCodes.map(({ code }) => code),
    ...names.keywords,
    ...names.translations,
    ...names.regions.slice(1),
    ...names.servedCities.map((city) => `Near ${city}`),
  ];
  return { airport, ...facilities, codes, otherNames, search: toSearchText(airport, names) };
}

export function toEntries(source: Source): Entry[] {
  const frequencyRows = groupBy(source.frequencies, (row) => row.airport_ref);
  const runwayRows = groupBy(source.runways, (row) => row.airport_ref);
  const countries = keyBy(source.countries, (row) => row.code);
  const regions = keyBy(
    source.regions.filter((row) => !row.code.endsWith(UNASSIGNED)),
    (row) => row.code,
  );

  const fields = selectFields(source.airports, (id) => id in frequencyRows).map((field) => {
    const facilities = {
      frequencies: toFrequencies(frequencyRows[field.row.id] ?? []),
      runways: toRunways(runwayRows[field.row.id] ?? []),
    };
    return { field, facilities, order: -importance(field, facilities), key: field.stationCodes[0] };
  });
  if (!fields.length) throw new Error('airports.csv holds no open airport with a code.');

  const joined = sortBy(fields, ['order', 'key']).map(({ field, facilities }, index): Joined => {
    const { ident, iso_country, iso_region } = field.row;
    const country = countries[iso_country];
    if (!country) throw new Error(`countries.csv lacks "${iso_country}", the country of ${ident}.`);
    const region = regions[iso_region];
    return {
      field,
      facilities,
      country,
      region,
      airport: toAirport(field, index + 1, facilities, country, region),
    };
  });
  const airlineAirports = joined.flatMap(({ field, airport }) => (hasAirlines(field) ? airport : []));
  return joined.map((each) => toEntry(each, airlineAirports));
}
