// How a row of the `airport` table is selected and read. A query must not give the table an alias.
import type { Airport, WeatherSite } from './types';

type Row<Site extends WeatherSite> = Omit<Site, 'stationCodes'> & { stationCodes: string };
export type SiteRow = Row<WeatherSite>;
export type AirportRow = Row<Airport>;

export const SITE_COLUMNS = 'airport.icao, airport.lat, airport.lon, airport.station_codes AS stationCodes';

export const AIRPORT_COLUMNS = `${SITE_COLUMNS}, airport.rank, airport.iata, airport.name, airport.city,
  airport.region, airport.country, airport.country_name AS countryName, airport.type,
  airport.elevation_ft AS elevationFt, airport.longest_runway_ft AS longestRunwayFt,
  airport.report_chance AS reportChance`;

export const toSite = (row: SiteRow): WeatherSite => ({ ...row, stationCodes: row.stationCodes.split(' ') });

export const toAirport = (row: AirportRow): Airport => ({
  ...row,
  stationCodes: row.stationCodes.split(' '),
});
