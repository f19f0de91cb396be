// An airport's schedule as a board shows it.
import { sortBy } from 'es-toolkit';
import type { FlightMovement } from './types';

export function movementsOf(
  movements: readonly FlightMovement[],
  direction: FlightMovement['direction'],
): FlightMovement[] {
  return sortBy(
    movements.filter((movement) => movement.direction === direction),
    ['scheduled', 'flightNo'],
  );
}

/** A status is the source's own words. */
export const isDisrupted = ({ status }: FlightMovement): boolean => /cancel|delay|divert/i.test(status);
