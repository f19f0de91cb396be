// What the Info tab says of an airport, its frequencies and its runways.
import { compact } from 'es-toolkit';
import {
  type Airport,
  AIRPORT_TYPE_NAMES,
  type Frequency,
  type FrequencyKind,
  FREQUENCY_KIND_NAMES,
  type Runway,
  RUNWAY_SURFACE_NAMES,
} from '../airports/types';
import type { Format } from '../units/format';
import { type Quantity, quantity } from '../units/quantities';
import { inDecimalDegrees, inDegreesAndMinutes } from './coordinates';

const UNKNOWN = 'Unknown';

export function airportFacts(airport: Airport, format: Format): { label: string; value: string }[] {
  const { elevationFt, type, city, region, countryName, stationCodes } = airport;
  return compact([
    { label: 'Coordinates', value: `${inDecimalDegrees(airport)}\n${inDegreesAndMinutes(airport)}` },
    { label: 'Elevation', value: elevationFt === null ? UNKNOWN : format.height(elevationFt).text },
    { label: 'Type', value: AIRPORT_TYPE_NAMES[type] },
    { label: 'City', value: city ?? UNKNOWN },
    region !== null && { label: 'Region', value: region },
    { label: 'Country', value: countryName },
    stationCodes.length > 1 && { label: 'Other codes', value: stationCodes.slice(1).join(', ') },
  ]);
}

export interface FacilityLine {
  title: string;
  /** Empty when there is nothing to add. */
  detail: string;
  figure: Quantity;
}

/** Labels that only shorten the name of their kind. */
const CONTRACTIONS: Partial<Record<FrequencyKind, string>> = { DEL: 'CLNC DEL', RADIO: 'RDO', CTR: 'CNTR' };
/** Pilots know these by their initials. */
const KNOWN_BY_INITIALS: FrequencyKind[] = ['AFIS', 'CTAF'];

export function frequencyLine({ kind, label, mhz }: Frequency): FacilityLine {
  const name = FREQUENCY_KIND_NAMES[kind];
  const repeatsKind = [name.toUpperCase(), kind, CONTRACTIONS[kind]].includes(label.toUpperCase());
  return {
    title: KNOWN_BY_INITIALS.includes(kind) ? kind : name,
    detail: repeatsKind ? '' : label,
    figure: quantity(mhz.toFixed(3).replace(/0$/, ''), 'MHz'),
  };
}

export function runwayLine(
  { name, lengthFt, widthFt, surface, lighted }: Runway,
  format: Format,
): FacilityLine {
  const details = [
    surface && RUNWAY_SURFACE_NAMES[surface],
    widthFt !== null && `${format.height(widthFt).text} wide`,
    lighted && 'Lighted',
  ];
  return { title: name ?? 'Unnamed', detail: compact(details).join(' · '), figure: format.height(lengthFt) };
}
