import type { Airport } from '../../core/airports/types';

export function NeighbourWeather(_: { airport: Airport }): null {
  return null;
}
