// One entry for each airport, with all its codes and names, in order of importance.
import { partition, sortBy, uniqBy } from 'es-toolkit';
import { CODE_KIND } from '../../core/airports/codeKinds';
import type { Facilities } from '../../core/airports/facilities';
import { foldCode } from '../../core/airports/search/fold';
import type { Airport } from '../../core/airports/types';
import { hasAirlines, importance, reportChance } from './importance';
import { type JoinedField, joinFields } from './join';
import { COUNTRY_INITIALS, keywordsOf, placeCodes, placeNames } from './names';
import { longestRunwayFt } from './runways';
import { type Names, type SearchText, toSearchText } from './searchText';
import { servedCities } from './servedCities';
import { numberOrNull, type Source } from './source';
import { translationsOf } from './translations';

export interface Entry extends Facilities {
  airport: Airport;
  codes: { code: string; kind: number }[];
  otherNames: string[];
  search: SearchText;
}

const isCode = (keyword: string): boolean => /^[A-Z0-9]{3,4}$/.test(keyword);

function codesOf({ row, type, stationCodes }: JoinedField): Entry['codes'] {
  const codes = [
    ...stationCodes.map((code, index) => ({ code, kind: index ? CODE_KIND.station : CODE_KIND.key })),
    { code: foldCode(row.iata_code), kind: CODE_KIND.iata },
    { code: foldCode(row.local_code), kind: CODE_KIND.local },
    ...[row.ident, ...keywordsOf(row)].filter(isCode).map((code) => ({ code, kind: CODE_KIND.keyword })),
    { code: (type === 'large' && COUNTRY_INITIALS[row.iso_country]) || '', kind: CODE_KIND.country },
  ];
  return uniqBy(codes, ({ code }) => code).filter(({ code }) => code);
}

function toAirport(field: JoinedField, rank: number): Airport {
  const { row, type, stationCodes, country, region, lat, lon, runways } = field;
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
    lat,
    lon,
    elevationFt: numberOrNull(row.elevation_ft),
    type,
    longestRunwayFt: type === 'heliport' ? null : longestRunwayFt(runways),
    reportChance: reportChance(field),
  };
}

function toEntry(field: JoinedField, rank: number, served: string[]): Entry {
  const { row, country, region, frequencies, runways } = field;
  const airport = toAirport(field, rank);
  const [namedCities, nearCities] = partition(served, (city) => row.name.includes(city));
  const codes = codesOf(field);
  const names: Names = {
    keywords: keywordsOf(row).filter((keyword) => !isCode(keyword)),
    regions: region ? placeNames(region) : [],
    countries: placeNames(country),
    codes: codes.filter(({ kind }) => kind !== CODE_KIND.local).map(({ code }) => code),
    placeCodes: placeCodes(country.code, row.iso_region),
    translations: translationsOf(airport, keywordsOf(row)),
    namedCities,
    nearCities,
  };
  const otherCodes = codes.filter(({ kind }) => kind > CODE_KIND.iata && kind < CODE_KIND.country);
  const otherNames = [
    ...otherCodes.map(({ code }) => code),
    ...names.keywords,
    ...names.translations,
    ...names.regions.slice(1),
    ...nearCities.map((city) => `Near ${city}`),
  ];
  return { airport, frequencies, runways, codes, otherNames, search: toSearchText(airport, names) };
}

export function toEntries(source: Source): Entry[] {
  const fields = joinFields(source).map((field) => ({ ...field, order: -importance(field) }));
  const ranked = sortBy(fields, ['order', ({ stationCodes }) => stationCodes[0]]);
  const withAirlines = ranked.filter(hasAirlines);
  return ranked.map((field, index) => toEntry(field, index + 1, servedCities(field, withAirlines)));
}
