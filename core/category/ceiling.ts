// Finds the ceiling in a reported sky.
import type { Sky } from '../reports/types';

interface Ceiling {
  /** The lowest known base of a BKN, OVC or VV layer; Infinity when there is none. */
  ft: number;
  /** False when the report leaves room for a lower ceiling, so that `ft` is only an upper bound. */
  known: boolean;
}

export function ceilingOf({ layers, clearSky }: Sky): Ceiling {
  let ft = Infinity;
  let lowestPossibleFt = Infinity;
  let skyReported = clearSky !== null;
  for (const { cover, baseFtAgl } of layers) {
    skyReported ||= cover !== null;
    if (cover === 'FEW' || cover === 'SCT') continue;
    if (cover === null) lowestPossibleFt = Math.min(lowestPossibleFt, baseFtAgl ?? Infinity);
    else if (baseFtAgl !== null) ft = Math.min(ft, baseFtAgl);
    // Reports list layers from the ground up, so an unmeasured one matters only before the first ceiling.
    else if (ft === Infinity) lowestPossibleFt = 0;
  }
  return { ft, known: skyReported && ft <= lowestPossibleFt };
}
