// Keeps Google's camera and the app's in step.
import { type RefObject, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { cameraOfRegion, type Frame, lowestZoom, paddedTarget } from '../../core/map/region';
import type { Camera } from '../../core/map/types';
import type { MapProps } from '../../state/services';
import { motionMs } from '../../theme';
import { toLatLng } from './latLng';

/** Close enough to see the runways. */
const HIGHEST_ZOOM = 16;

interface GoogleCamera {
  /** Where the map last rested, or where it has been sent since. */
  camera: RefObject<Camera>;
  cameraProps: MapViewProps & { ref: RefObject<MapView | null> };
}

export function useGoogleCamera({ ref, initialCamera, bottomInset, onRest }: MapProps): GoogleCamera {
  const map = useRef<MapView>(null);
  const camera = useRef(initialCamera);
  const dragging = useRef(false);
  const [frame, setFrame] = useState<Frame | null>(null);
  const [ready, setReady] = useState(false);
  const reducedMotion = useReducedMotion();

  function aim(animated: boolean): void {
    if (!ready) return;
    const view = { center: toLatLng(paddedTarget(camera.current, bottomInset)), zoom: camera.current.zoom };
    if (animated) map.current?.animateCamera(view, { duration: motionMs.mapFlight });
    else map.current?.setCamera(view);
  }

  useImperativeHandle(ref, () => ({
    moveTo(target) {
      camera.current = target;
      aim(!reducedMotion);
    },
  }));

  // Google keeps its target when the padding changes, which would slide the map under the user.
  const holdStill = useEffectEvent(() => dragging.current || aim(false));
  useEffect(() => void holdStill(), [ready, bottomInset]);

  return {
    camera,
    cameraProps: {
      ref: map,
      initialCamera: { center: toLatLng(initialCamera), zoom: initialCamera.zoom, heading: 0, pitch: 0 },
      mapPadding: { top: 0, right: 0, bottom: ready ? bottomInset : 0, left: 0 },
      // iOS sets both limits together, and reads a missing one as 0.
      minZoomLevel: frame ? lowestZoom(frame.width) : 0,
      maxZoomLevel: HIGHEST_ZOOM,
      onMapReady: () => setReady(true),
      // Reporting here, and not only from Google, keeps the list working when the map cannot load.
      onLayout({
        nativeEvent: {
          layout: { width, height },
        },
      }) {
        if (width === 0 || height === 0) return;
        setFrame({ width, height });
        onRest({ ...camera.current, width, height });
      },
      onRegionChangeStart(_region, { isGesture = false }) {
        dragging.current = isGesture;
      },
      onRegionChangeComplete(region) {
        dragging.current = false;
        if (!ready || !frame || region.latitudeDelta <= 0) return;
        camera.current = cameraOfRegion(region, frame);
        onRest({ ...camera.current, ...frame });
      },
    },
  };
}
