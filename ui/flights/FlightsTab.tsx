import type { Airport } from '../../core/airports/types';

export function FlightsTab(_: { airport: Airport }): null {
  return null;
}
