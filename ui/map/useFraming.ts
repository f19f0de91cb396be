// Moves the map so that a new route, or the selected airport, is not under the controls.
import { useEffect, useEffectEvent, useRef } from 'react';
import { cameraFitting, cameraUncovering, type Frame } from '../../core/map/camera';
import type { Controls } from '../../core/map/controls';
import type { MapCamera } from '../../state/map/useMapCamera';

/** A panel that has just opened may still grow as its content comes in. */
const SETTLE_MS = 120;

type Framing = { frame: Frame } & Pick<Controls, 'route' | 'selected'> &
  Pick<MapCamera, 'heading' | 'moveTo'>;

export function useFraming({ frame, route, selected, heading, moveTo }: Framing): void {
  const fitted = useRef(route);
  const reframe = useEffectEvent(() => {
    const present = heading();
    const camera =
      route && route !== fitted.current
        ? cameraFitting(route.line, frame)
        : selected && present && cameraUncovering(selected, present, frame);
    fitted.current = route;
    if (camera) moveTo(camera);
  });

  useEffect(() => {
    const timer = setTimeout(reframe, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [frame, route, selected]);
}
