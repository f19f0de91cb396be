// Lets new markers on to the map a batch a frame, as each is a native view to create.
import { partition } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { MapMarker } from '../../core/map/types';

const MARKERS_PER_FRAME = 60;

/** Changes and removals never wait. The order is by code: a marker that changes place is created anew. */
export function useBatchedMarkers(markers: readonly MapMarker[]): MapMarker[] {
  const [placed, setPlaced] = useState<ReadonlySet<string>>(new Set());
  const shown = useMemo(() => {
    const [staying, arriving] = partition(markers, ({ icao }) => placed.has(icao));
    return [...staying, ...arriving.slice(0, MARKERS_PER_FRAME)].sort((a, b) => (a.icao < b.icao ? -1 : 1));
  }, [markers, placed]);

  useEffect(() => {
    if (shown.length === placed.size && shown.every(({ icao }) => placed.has(icao))) return;
    const frame = requestAnimationFrame(() => setPlaced(new Set(shown.map(({ icao }) => icao))));
    return () => cancelAnimationFrame(frame);
  }, [shown, placed]);

  return shown;
}
