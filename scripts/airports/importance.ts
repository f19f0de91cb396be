// Guesses how much an airport matters and whether it reports weather. The source has no traffic figures.
import { sumBy, union } from 'es-toolkit';
import type { AirportType, FrequencyKind, Runway } from '../../core/airports/types';
import type { JoinedField } from './join';
import { keywordsOf } from './names';
import { isPaved } from './runways';

export const SIZES: Record<AirportType, number> = { large: 0, medium: 1, small: 2, seaplane: 2, heliport: 2 };

/** A quiet airport leaves these jobs to its tower. */
const BUSY_SERVICES: FrequencyKind[] = ['ATIS', 'DEL', 'APRON', 'GND', 'DEP', 'APP/DEP'];

export const hasAirlines = ({ row }: JoinedField): boolean => row.scheduled_service === 'yes';

/** Large airports number some of their parallel runways one off. */
const areParallel = (one: Runway, other: Runway): boolean =>
  one !== other && Math.abs(parseInt(one.name ?? '') - parseInt(other.name ?? '')) <= 1;

/** The longest runway and the parallel ones, which are built for traffic. A crossing one is built for the wind. */
function trafficRunwayFt(runways: readonly Runway[]): number {
  const paved = runways.filter(({ surface }) => isPaved(surface));
  const parallel = paved.filter((runway) => paved.some((other) => areParallel(runway, other)));
  return sumBy(
    union(runways.slice(0, 1), parallel),
    ({ lengthFt, surface }) => (lengthFt ?? 0) * (isPaved(surface) ? 1 : 0.25),
  );
}

/** Size comes first, then airline service, then the signs of a busy airport, each with diminishing returns. */
export function importance(field: JoinedField): number {
  const { row, type, frequencies, runways, town, region } = field;
  const signs =
    7 * Math.sqrt(trafficRunwayFt(runways) / 1000) +
    3 * Math.sqrt(frequencies.length) +
    2 * BUSY_SERVICES.filter((service) => frequencies.some(({ kind }) => kind === service)).length +
    Math.log2(town?.fields ?? 1) +
    (town && region?.name.includes(town.name) ? 2 : 0) +
    Math.sqrt(keywordsOf(row).length) +
    (/international/i.test(row.name + row.keywords) ? 2 : 0) +
    (row.iata_code ? 10 : 0) +
    (row.icao_code ? 3 : 0) -
    (type === 'heliport' || type === 'seaplane' ? 20 : 0);
  return -1000 * SIZES[type] + (hasAirlines(field) ? 200 : 0) + signs;
}

/** The percentage of such airports that report METARs, as counted in NOAA's file of all current reports. */
export function reportChance({ type, frequencies }: JoinedField): number {
  if (type === 'large') return 90;
  if (frequencies.some(({ kind }) => kind === 'ATIS' || kind === 'AWOS')) return 89;
  return type === 'medium' ? 38 : 5;
}
