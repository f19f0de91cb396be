// Guesses how much an airport matters and whether it reports weather. The source has no traffic figures.
import { sumBy } from 'es-toolkit';
import type { Facilities } from '../../core/airports/facilities';
import type { AirportType } from '../../core/airports/types';
import { isPaved } from './runways';
import type { Field } from './select';

const TYPE_POINTS: Record<AirportType, number> = {
  large: 3000,
  medium: 2000,
  small: 1000,
  seaplane: 990,
  heliport: 980,
};

/** Size comes first, then airline service, then how much runway and radio the airport has. */
export function importance({ row, type }: Field, { frequencies, runways }: Facilities): number {
  const runwayFt = sumBy(runways, ({ lengthFt, surface }) => (lengthFt ?? 0) * (isPaved(surface) ? 1 : 0.25));
  return (
    TYPE_POINTS[type] +
    (row.scheduled_service === 'yes' ? 200 : 0) +
    (row.iata_code ? 10 : 0) +
    (row.icao_code ? 3 : 0) +
    Math.min(runwayFt / 1000, 100) +
    Math.min(frequencies.length, 20)
  );
}

/** The percentage of such airports that report METARs, as counted in NOAA's file of all current reports. */
export function reportChance(type: AirportType, { frequencies }: Facilities): number {
  if (type === 'large') return 90;
  if (frequencies.some(({ kind }) => kind === 'ATIS' || kind === 'AWOS')) return 89;
  return type === 'medium' ? 38 : 5;
}
