// Guesses how much an airport matters and whether it reports weather. The source has no traffic figures.
import { sumBy } from 'es-toolkit';
import type { Facilities } from '../../core/airports/facilities';
import type { AirportType } from '../../core/airports/types';
import { keywordsOf } from './names';
import { isPaved } from './runways';
import type { Field } from './select';

export const SIZES: Record<AirportType, number> = { large: 0, medium: 1, small: 2, seaplane: 2, heliport: 2 };

export const hasAirlines = ({ row }: Field): boolean => row.scheduled_service === 'yes';

/** Size comes first, then airline service, then the signs of a busy airport, each with diminishing returns. */
export function importance(field: Field, { frequencies, runways }: Facilities): number {
  const { row, type } = field;
  const runwayFt = sumBy(runways, ({ lengthFt, surface }) => (lengthFt ?? 0) * (isPaved(surface) ? 1 : 0.25));
  const signs =
    8 * Math.sqrt(runwayFt / 1000) +
    3 * Math.sqrt(frequencies.length) +
    Math.sqrt(keywordsOf(row).length) +
    (/international/i.test(row.name + row.keywords) ? 2 : 0) +
    (row.iata_code ? 10 : 0) +
    (row.icao_code ? 3 : 0) -
    (type === 'heliport' || type === 'seaplane' ? 20 : 0);
  return -1000 * SIZES[type] + (hasAirlines(field) ? 200 : 0) + signs;
}

/** The percentage of such airports that report METARs, as counted in NOAA's file of all current reports. */
export function reportChance(type: AirportType, { frequencies }: Facilities): number {
  if (type === 'large') return 90;
  if (frequencies.some(({ kind }) => kind === 'ATIS' || kind === 'AWOS')) return 89;
  return type === 'medium' ? 38 : 5;
}
