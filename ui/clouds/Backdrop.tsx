// What lies behind the clouds: the sky, any mist or shade, and an airfield on the ground.
import type { ReactElement } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import type { SkyScene } from '../../core/clouds/skyScene';
import { useSkyColors } from '../../theme/skyColors';
import { Shaded } from './Shaded';

// Both stand on the origin.
const BUILDINGS = 'M-34 0v-7h31v-8l-4-8h6.5v-4h1v4h6.5l-4 8v15Z';
const WINDOWS = 'M-4.5-21.5h9l-1.8 4h-5.4ZM-31-5h6v2h-6ZM-22-5h6v2h-6ZM-13-5h6v2h-6Z';

export function Backdrop({ scene, dull }: { scene: SkyScene; dull: boolean }): ReactElement {
  const { width, height, left, right, groundY, bands } = scene;
  const paint = useSkyColors();
  const mistY = bands.find(({ layer }) => layer.cover === 'VV')?.topY;
  const overcastY = bands.find(({ layer }) => layer.cover === 'OVC')?.baseY;
  const runwayY = height - 18;
  return (
    <G>
      <Shaded
        d={`M0 0H${width}V${groundY}H0Z`}
        top={dull ? paint.dullZenith : paint.zenith}
        bottom={dull ? paint.dullHorizon : paint.horizon}
      />
      {overcastY !== undefined && (
        <Shaded
          d={`M0 ${overcastY}H${width}V${groundY}H0Z`}
          top={paint.dullZenith}
          bottom={paint.dullHorizon}
          fillOpacity={0.7}
        />
      )}
      {mistY !== undefined && (
        <G>
          <Shaded d={`M0 0H${width}V${mistY + 1}H0Z`} top={paint.mist} bottom={paint.mist} topOpacity={0} />
          <Rect y={mistY} width={width} height={groundY - mistY} fill={paint.mist} />
        </G>
      )}
      <G transform={`translate(${right - 44} ${groundY})`}>
        <Path d={BUILDINGS} fill={paint.building} />
        <Path d={WINDOWS} fill={paint.windows} />
      </G>
      <Rect y={groundY} width={width} height={height - groundY} fill={paint.grass} />
      <Path d={`M${left + 22} ${runwayY - 7}H${right - 34}l14 14H${left + 8}Z`} fill={paint.runway} />
      <Line
        x1={left + 30}
        x2={right - 42}
        y1={runwayY}
        y2={runwayY}
        stroke={paint.runwayMarks}
        strokeWidth={1.5}
        strokeDasharray={[12, 9]}
      />
    </G>
  );
}
