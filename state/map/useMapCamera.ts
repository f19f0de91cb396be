// Where the map points. It opens on a link's place, else where it was left, else on the user, else on their country.
import { useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { Position } from '../../core/geo/greatCircle';
import { type Frame, isSameView, LOCAL_ZOOM, WORLD_CAMERA } from '../../core/map/camera';
import { countryCamera } from '../../core/map/countryCamera';
import { CAMERA_SCHEMA, linkedCamera, type MapLink } from '../../core/map/link';
import type { Camera, Viewport } from '../../core/map/types';
import { useRuntime } from '../runtime';
import type { MapHandle, Services } from '../services';
import { useFlag } from '../useFlag';

export interface MapCamera {
  MapView: Services['MapView'];
  handle: RefObject<MapHandle | null>;
  /** Null until it is known. */
  initialCamera: Camera | null;
  /** As of the map's last rest. Without a map, what one would show. */
  viewport: Viewport | null;
  onRest(viewport: Viewport): void;
  moveTo(camera: Camera): void;
  /** Where the map is, or will be once its flight ends. */
  heading(): Camera | null;
}

export function useMapCamera(link: MapLink, position: Position | null, frame: Frame): MapCamera {
  const { airports, services } = useRuntime();
  const { MapView } = services;
  const handle = useRef<MapHandle>(null);
  const [leftAt, storeCamera] = useFlag('mapCamera', CAMERA_SCHEMA);
  const [openingLink] = useState(link);
  const [known] = useState(() =>
    linkedCamera(link, leftAt ?? (position && { ...position, zoom: LOCAL_ZOOM })),
  );
  const { data: country = null } = useQuery({
    queryKey: ['map', 'country'],
    queryFn: () =>
      countryCamera(airports, getLocales()[0]?.regionCode ?? null, frame).catch(() => WORLD_CAMERA),
    enabled: known === null,
  });
  const [sentTo, setSentTo] = useState<Camera | null>(null);
  const [rested, setRested] = useState<Viewport | null>(null);
  const camera = useMemo(
    () => sentTo ?? known ?? linkedCamera(openingLink, country),
    [sentTo, known, openingLink, country],
  );

  const latest = useRef(known);
  // Until the map has been moved, the country only stands in for a position that may still come.
  const placed = useRef(known !== null);
  const onRest = useCallback(
    (viewport: Viewport) => {
      placed.current ||= latest.current !== null && !isSameView(latest.current, viewport);
      latest.current = viewport;
      setRested(viewport);
      if (placed.current) storeCamera(viewport);
    },
    [storeCamera],
  );
  const moveTo = useCallback((to: Camera) => {
    placed.current = true;
    if (latest.current && isSameView(latest.current, to)) return;
    latest.current = to;
    if (handle.current) handle.current.moveTo(to);
    else setSentTo(to);
  }, []);
  useEffect(() => {
    if (position && !placed.current) moveTo({ ...position, zoom: openingLink.zoom ?? LOCAL_ZOOM });
  }, [position, openingLink, moveTo]);

  const { width, height } = frame;
  const imagined = useMemo(() => camera && { ...camera, width, height }, [camera, width, height]);
  return {
    MapView,
    handle,
    initialCamera: camera,
    viewport: MapView ? rested : imagined,
    onRest,
    moveTo,
    heading: () => latest.current,
  };
}
