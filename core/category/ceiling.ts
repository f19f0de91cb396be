// Finds the ceiling in a reported sky.
import type { Sky } from '../reports/types';

export interface Ceiling {
  /** The lowest known base of a BKN, OVC or VV layer; Infinity when there is none. */
  ft: number;
  /** False when the report leaves room for a lower ceiling, so that `ft` is only an upper bound. */
  known: boolean;
}

export function ceilingOf({ layers, clearSky }: Sky): Ceiling {
  let ft = Infinity;
  let skyReported = clearSky !== null;
  let mayBeLower = false;
  // Reports list layers from the ground up, so an unmeasured layer matters only before the first ceiling.
  for (const { cover, baseFtAgl } of layers) {
    skyReported ||= cover !== null;
    if (cover === 'FEW' || cover === 'SCT') continue;
    if (cover !== null && baseFtAgl !== null) ft = Math.min(ft, baseFtAgl);
    else if (cover !== null || baseFtAgl !== null) mayBeLower ||= ft === Infinity;
  }
  return { ft, known: skyReported && !mayBeLower };
}
