// Stands in for the map in a build without a key, and sets how far the list reaches.
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactElement } from 'react';
import { LOCAL_ZOOM } from '../../core/map/camera';
import type { Camera } from '../../core/map/types';
import { Notice } from '../Notice';
import { Pills } from '../Pills';

const REACHES = [
  { label: 'Local', value: LOCAL_ZOOM },
  { label: 'Region', value: 5 },
  { label: 'World', value: 0 },
];

export function NoMapNotice({
  camera,
  onMove,
}: {
  camera: Camera;
  onMove(camera: Camera): void;
}): ReactElement {
  return (
    <>
      <Notice
        tone="accent"
        icon={MapTrifoldIcon}
        title="This build has no Google Maps key"
        detail="The list, filter, route and forecast still work."
      />
      <Pills
        label="Area"
        options={REACHES}
        value={camera.zoom}
        onChange={(zoom) => onMove({ ...camera, zoom })}
      />
    </>
  );
}
