// The source often gives a large airport the suburb that it stands in: Taoyuan, not Taipei.
import { uniq } from 'es-toolkit';
import { distanceKm } from '../../core/geo/greatCircle';
import type { JoinedField } from './join';

const SAME_CITY_KM = 50;

/** The towns of the airline airports around a large one that are in its name, or at least as large as its own. */
export function servedCities(field: JoinedField, withAirlines: readonly JoinedField[]): string[] {
  if (field.type !== 'large') return [];
  const towns = withAirlines
    .filter((other) => other.country === field.country && distanceKm(field, other) <= SAME_CITY_KM)
    .flatMap(({ town }) => town ?? [])
    .filter(({ name }) => !field.row.municipality.includes(name))
    .filter(({ name, fields }) => field.row.name.includes(name) || fields >= (field.town?.fields ?? 0));
  return uniq(towns.map(({ name }) => name));
}
