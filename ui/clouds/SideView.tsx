// The sky from the side: a height scale, the layers, and the ceiling line.
import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import { type SkyScene, skyScene } from '../../core/clouds/skyScene';
import { describeSideView } from '../../core/clouds/skyWords';
import type { Sky } from '../../core/reports/types';
import { useFormat, useSettings } from '../../state/user/useSettings';
import { font, useColors } from '../../theme';
import { Drawing, Label, useCardWidth } from '../charts/Drawing';
import { Backdrop } from './Backdrop';
import { CloudBand, Tower } from './CloudBand';

const LETTER_PT = 5.7;
const TAB_PADDING_PT = 14;

function HeightAxis({
  scene: { axisX, groundY, ticks },
  unit,
}: {
  scene: SkyScene;
  unit: string;
}): ReactElement {
  const { body } = useColors();
  return (
    <G>
      <Label x={12} y={16} fill={body}>{`Bases in ${unit} above ground, on an uneven scale`}</Label>
      <Line x1={axisX} x2={axisX} y1={30} y2={groundY} stroke={body} strokeOpacity={0.35} />
      {ticks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={axisX - 4} x2={axisX} y1={y} y2={y} stroke={body} />
          <Label x={axisX - 7} y={y} textAnchor="end" fill={body}>
            {label}
          </Label>
        </G>
      ))}
    </G>
  );
}

function CeilingLine({ scene, y, label }: { scene: SkyScene; y: number; label: string }): ReactElement {
  const { accent, onAccent } = useColors();
  const tabWidth = label.length * LETTER_PT + TAB_PADDING_PT;
  return (
    <G testID="ceiling-line">
      <Line x1={scene.axisX} x2={scene.width} y1={y} y2={y} stroke={accent} strokeWidth={2.5} />
      <Path d={`M${scene.width} ${y}h${-tabWidth}v13a10 10 0 0 0 10 10H${scene.width}Z`} fill={accent} />
      <Label
        x={scene.width - tabWidth / 2}
        y={y + 11.5}
        variant="label"
        fontFamily={font.bold}
        textAnchor="middle"
        fill={onAccent}
      >
        {label}
      </Label>
    </G>
  );
}

interface SideViewProps {
  sky: Sky;
  headline: string | null;
  dull: boolean;
}

export function SideView({ sky, headline, dull }: SideViewProps): ReactElement {
  const format = useFormat();
  const { altUnit } = useSettings();
  const { heading } = useColors();
  const scene = skyScene(sky, useCardWidth(), altUnit);
  const { width, height, left, right, groundY, bands, ceilingY } = scene;
  return (
    <Drawing width={width} height={height} description={describeSideView(sky, format)} testID="side-view">
      <Backdrop scene={scene} dull={dull} />
      <HeightAxis scene={scene} unit={altUnit} />
      {bands.map((band, index) => (
        <CloudBand key={index} band={band} scene={scene} />
      ))}
      {bands.map((band, index) => (
        <Tower key={index} band={band} />
      ))}
      {ceilingY !== null && (
        <CeilingLine scene={scene} y={ceilingY} label={`Ceiling ${format.ceiling(sky).text}`} />
      )}
      {headline !== null && (
        <Label x={(left + right) / 2} y={groundY / 2} variant="name" textAnchor="middle" fill={heading}>
          {headline}
        </Label>
      )}
    </Drawing>
  );
}
