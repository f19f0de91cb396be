// An airport as the bundled database describes it.
import type { Position } from '../geo/greatCircle';

export const AIRPORT_TYPES = ['large', 'medium', 'small', 'heliport', 'seaplane'] as const;
export type AirportType = (typeof AIRPORT_TYPES)[number];

export const AIRPORT_TYPE_NAMES: Record<AirportType, string> = {
  large: 'Large airport',
  medium: 'Medium airport',
  small: 'Small airport',
  heliport: 'Heliport',
  seaplane: 'Seaplane base',
};

/** As much of an airport as is needed to ask for its weather. */
export interface WeatherSite extends Position {
  /** The airport's key: its ICAO code, or the best four-character code that it has. */
  icao: string;
  /** Every four-character code that it may report under, its key first. No two airports share one. */
  stationCodes: readonly string[];
}

export interface Airport extends WeatherSite {
  iata: string | null;
  name: string;
  city: string | null;
  region: string | null;
  /** ISO 3166-1 alpha-2. */
  country: string;
  countryName: string;
  elevationFt: number | null;
  type: AirportType;
  longestRunwayFt: number | null;
  /** Place in order of importance, from 1. No two airports share one. */
  rank: number;
  /** The percentage of airports like this one that report METARs: a guess until the source has answered. */
  reportChance: number;
}
