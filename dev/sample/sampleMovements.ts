// Makes up an airport's departures and arrivals around the present.
import { range } from 'es-toolkit';
import type { FlightMovement } from '../../core/flights/types';
import { distanceKm } from '../../core/geo/greatCircle';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { between, chance, oneOf } from './chance';
import type { SampleStation } from './station';

const SLOT_MS: Partial<Record<SampleStation['type'], number>> = {
  large: 20 * MINUTE_MS,
  medium: 75 * MINUTE_MS,
};
const MADE_UP_AIRLINES = ['XA', 'XB', 'XS'] as const;
const DESTINATIONS = 60;
const SHORTEST_FLIGHT_KM = 200;

function statusOf(direction: FlightMovement['direction'], dueInMs: number, luck: number): string {
  if (luck < 0.04) return 'Cancelled';
  if (luck < 0.16 && dueInMs > -HOUR_MS / 2) return 'Delayed';
  if (dueInMs <= 0) return direction === 'departure' ? 'Departed' : 'Landed';
  if (dueInMs < 40 * MINUTE_MS) return direction === 'departure' ? 'Boarding' : 'En route';
  return 'Scheduled';
}

/** Only large and medium airports have a schedule. */
export function sampleMovements(
  station: SampleStation,
  stations: SampleStation[],
  now: number,
): FlightMovement[] {
  const slotMs = SLOT_MS[station.type];
  const [nearest, ...others] = stations
    .filter(({ type }) => type === 'large')
    .map((other) => ({ icao: other.icao, km: distanceKm(station, other) }))
    .filter(({ km }) => km > SHORTEST_FLIGHT_KM)
    .sort((a, b) => a.km - b.km)
    .slice(0, DESTINATIONS);
  if (!slotMs || !nearest) return [];

  return range(Math.ceil((now - 2 * HOUR_MS) / slotMs), Math.ceil((now + 6 * HOUR_MS) / slotMs)).map(
    (slot) => {
      const id = `${station.icao}-${slot}`;
      const direction = slot % 2 === 0 ? 'departure' : 'arrival';
      const scheduled = slot * slotMs + between(0, 3, `${id} minute`) * 5 * MINUTE_MS;
      return {
        id,
        icao: station.icao,
        direction,
        scheduled,
        flightNo: oneOf(MADE_UP_AIRLINES, `${id} airline`) + between(100, 999, `${id} number`),
        otherIcao: oneOf([nearest, ...others], `${id} route`).icao,
        status: statusOf(direction, scheduled - now, chance(id)),
      };
    },
  );
}
