// How large a town is. The source has no populations, but a large town has many airfields and helipads.
import { countBy } from 'es-toolkit';
import { foldCode } from '../../core/airports/search/fold';
import { partsOf } from './names';
import type { SourceAirport } from './source';

export interface Town {
  name: string;
  /** How many of the source's fields lie in it, whether the app keeps them or not. */
  fields: number;
}

/** Gives the town of any of these rows, or null where the row names none. */
export function townFinder(rows: readonly SourceAirport[]): (row: SourceAirport) => Town | null {
  const nameOf = (row: SourceAirport): string => partsOf(row.municipality)[0] ?? '';
  const keyOf = (row: SourceAirport): string => `${row.iso_region} ${foldCode(nameOf(row))}`;
  const counts = countBy(rows, keyOf);
  return (row) => (nameOf(row) ? { name: nameOf(row), fields: counts[keyOf(row)]! } : null);
}
