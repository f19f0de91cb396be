// Moves the map so that a new route, or the selected airport, is not under the controls.
import { useEffect, useEffectEvent, useRef } from 'react';
import { cameraFitting, cameraUncovering, type Frame, hasRoom, isSameView } from '../../core/map/camera';
import type { Controls } from '../../core/map/controls';
import type { Camera } from '../../core/map/types';
import type { Route } from '../../core/route/planRoute';
import type { MapCamera } from '../../state/map/useMapCamera';

/** A panel that has just opened may still grow as its content comes in. */
const SETTLE_MS = 120;

type Framing = { frame: Frame } & Pick<Controls, 'route' | 'selected' | 'panel'> &
  Pick<MapCamera, 'viewport' | 'heading' | 'moveTo'>;

export function useFraming({
  frame: measured,
  viewport,
  route,
  selected,
  panel,
  heading,
  moveTo,
}: Framing): void {
  const lastFit = useRef<{ route: Route; camera: Camera }>(null);
  const reframe = useEffectEvent(() => {
    // The map has the last word on its own size.
    const frame = { ...measured, ...viewport };
    const present = heading();
    const last = lastFit.current;
    if (selected) {
      const camera = present && cameraUncovering(selected, present, frame);
      if (camera) moveTo(camera);
      return;
    }
    // A route is fitted again as panels come and go, until the user moves the map.
    if (route && (route !== last?.route || (present && isSameView(present, last.camera) && hasRoom(frame)))) {
      lastFit.current = { route, camera: cameraFitting(route.line, frame) };
      moveTo(lastFit.current.camera);
    }
  });

  // Opening the route's list is the way back to a route that was panned away.
  useEffect(() => {
    if (panel === 'route') lastFit.current = null;
  }, [panel]);

  useEffect(() => {
    const timer = setTimeout(reframe, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [measured, route, selected, panel]);
}
