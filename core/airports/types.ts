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

/** In the order that a pilot uses them: weather, clearance, taxi, take-off, departure, then the rest. */
export const FREQUENCY_KIND_NAMES = {
  ATIS: 'ATIS',
  AWOS: 'Automatic weather',
  DEL: 'Delivery',
  APRON: 'Apron',
  GND: 'Ground',
  TWR: 'Tower',
  AFIS: 'Aerodrome information',
  CTAF: 'Traffic',
  UNICOM: 'UNICOM',
  RADIO: 'Radio',
  DEP: 'Departure',
  'APP/DEP': 'Approach and departure',
  APP: 'Approach',
  RADAR: 'Radar',
  CTR: 'Centre',
  INFO: 'Information',
  OPS: 'Operations',
  NAV: 'Navigation aid',
  OTHER: 'Other',
} as const;
export type FrequencyKind = keyof typeof FREQUENCY_KIND_NAMES;

export interface Frequency {
  kind: FrequencyKind;
  /** The source's own words for it, or the kind's name where it has none. */
  label: string;
  /** Up to three decimals. */
  mhz: number;
}

export const RUNWAY_SURFACE_NAMES = {
  asphalt: 'Asphalt',
  concrete: 'Concrete',
  paved: 'Paved',
  grass: 'Grass',
  gravel: 'Gravel',
  earth: 'Earth',
  sand: 'Sand',
  unpaved: 'Unpaved',
  mixed: 'Partly paved',
  metal: 'Metal or matting',
  snow: 'Snow or ice',
  water: 'Water',
} as const;
export type RunwaySurface = keyof typeof RUNWAY_SURFACE_NAMES;

/** An open runway or helipad. Null is unknown. */
export interface Runway {
  /** Both ends, such as "09L/27R", or a pad's mark, such as "H1". */
  name: string | null;
  lengthFt: number | null;
  widthFt: number | null;
  surface: RunwaySurface | null;
  /** False also where the source does not know. */
  lighted: boolean;
}

export interface NearbyAirport {
  airport: Airport;
  distanceKm: number;
  /** True, from the centre to the airport. */
  bearingDeg: number;
}
