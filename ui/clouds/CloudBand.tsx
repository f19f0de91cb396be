// One layer of Cloud View: its clouds, or for vertical visibility its haze, and the tower of a CB or TCU.
import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import type { Band, SkyScene } from '../../core/clouds/skyScene';
import { font, useColors } from '../../theme';
import { useSkyColors } from '../../theme/skyColors';
import { Label } from '../charts/Drawing';
import { Shaded } from './Shaded';

// Each stands on the origin. A cumulonimbus has an anvil.
const TOWERS = {
  CB: 'M-24 0a8 8 0 0 1-1-16a9 9 0 0 1 8-13a8 8 0 0 1 5-11q0-9-17-14q-4-3 2-5q28-5 66 0q5 2-1 4q-23 5-25 16a8 8 0 0 1 5 11a9 9 0 0 1 7 12a8 8 0 0 1-1 16Z',
  TCU: 'M-23 0a8 8 0 0 1-1-16a9 9 0 0 1 6-14a9 9 0 0 1 7-14a11 11 0 0 1 21-2a9 9 0 0 1 8 14a10 10 0 0 1 6 16a8 8 0 0 1-1 16Z',
};
const HAZE_RISES_PT = [8, 16, 24];

export function Tower({ band: { layer, towerX, baseY } }: { band: Band }): ReactElement | null {
  const paint = useSkyColors();
  if (layer.type === 'none') return null;
  return (
    <G transform={`translate(${towerX} ${baseY})`}>
      <Shaded
        d={TOWERS[layer.type]}
        top={paint.stormTop}
        bottom={paint.stormBase}
        stroke={paint.cloudTop}
        strokeLinejoin="round"
      />
      <Label x={0} y={-12} variant="label" fontFamily={font.bold} textAnchor="middle" fill={paint.onStorm}>
        {layer.type}
      </Label>
    </G>
  );
}

function Cover({ band: { layer, path, baseY }, scene }: { band: Band; scene: SkyScene }): ReactElement {
  const paint = useSkyColors();
  const { body } = useColors();
  if (layer.cover === null) {
    return <Path d={path} fill={paint.cloudTop} fillOpacity={0.25} stroke={body} strokeDasharray={[3, 4]} />;
  }
  if (layer.cover === 'VV') {
    return (
      <G stroke={paint.cloudTop} strokeWidth={4} strokeLinecap="round">
        {HAZE_RISES_PT.map((rise) => (
          <Line
            key={rise}
            x1={scene.left + 2}
            x2={scene.right - 2}
            y1={baseY - rise}
            y2={baseY - rise}
            // On phones an offset is dropped unless the dashes are set on the same element.
            strokeDasharray={[64, 10, 28, 10]}
            strokeDashoffset={rise * 5}
          />
        ))}
      </G>
    );
  }
  const heavy = layer.cover === 'BKN' || layer.cover === 'OVC';
  return (
    <Shaded
      d={path}
      top={paint.cloudTop}
      bottom={heavy ? paint.heavyBase : paint.cloudBase}
      stroke={paint.cloudEdge}
      strokeWidth={0.75}
      strokeLinejoin="round"
    />
  );
}

export function CloudBand({ band, scene }: { band: Band; scene: SkyScene }): ReactElement {
  return (
    <G testID="cloud-band">
      <Cover band={band} scene={scene} />
      <Label x={scene.left} y={band.labelY} variant="label" fontFamily={font.bold} fill={useColors().heading}>
        {band.label}
      </Label>
    </G>
  );
}
