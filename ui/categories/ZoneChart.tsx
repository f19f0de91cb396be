// Ceiling against visibility: the four categories' zones, with airports at their present weather.
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Polygon, Polyline, Rect } from 'react-native-svg';
import { type Dot, DOT_RADIUS_PT, dotsOf } from '../../core/category/editor/dots';
import type { Effect } from '../../core/category/editor/effects';
import type { FieldUnits } from '../../core/category/editor/fieldUnits';
import { type Box, type Point, type Size, ticksOf, zonesOf } from '../../core/category/editor/zones';
import { categoryColor, type CategoryRules } from '../../core/category/rules';
import { spokenVerdict } from '../../core/category/verdict';
import { font, space, useColors } from '../../theme';
import { Drawing, Label, useCardWidth } from '../charts/Drawing';

const HEIGHT_PT = 150;
const CEILING_AXIS_PT = 56;
const VISIBILITY_AXIS_PT = 20;
const ZONE_OPACITY = 0.2;
const PLATE_OPACITY = 0.85;

interface ZoneChartProps {
  rules: CategoryRules;
  units: FieldUnits;
  effects: readonly Effect[];
}

const pointList = (points: Point[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ');
const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

function Axes({ rules, units, plot }: Omit<ZoneChartProps, 'effects'> & { plot: Size }): ReactElement {
  const bottomLine = plot.height + VISIBILITY_AXIS_PT / 2;
  return (
    <>
      {ticksOf(rules, 'ceiling', plot).map(({ value, at }) => (
        <Label key={value} x={-space.xs} y={at} textAnchor="end">
          {value === Infinity ? `Ceiling, ${units.ceiling.symbol}` : units.ceiling.write(value)}
        </Label>
      ))}
      <Label x={-CEILING_AXIS_PT} y={bottomLine}>{`Visibility, ${units.visibility.symbol}`}</Label>
      {ticksOf(rules, 'visibility', plot).map(({ value, at }) => (
        <Label
          key={value}
          x={value === Infinity ? plot.width : at}
          y={bottomLine}
          textAnchor={value === Infinity ? 'end' : 'middle'}
        >
          {value === Infinity ? 'more' : units.visibility.write(value)}
        </Label>
      ))}
    </>
  );
}

function AirportDot({ dot, rules }: { dot: Dot; rules: CategoryRules }): ReactElement {
  const { x, y, label, labelBox, verdict, changed } = dot;
  const { card, heading } = useColors();
  const color = categoryColor(verdict.category, rules);
  const [fill, stroke] = verdict.stale || verdict.partial ? [card, color] : [color, card];
  return (
    <>
      {labelBox && (
        <>
          <Rect {...labelBox} rx={space.xs} fill={card} fillOpacity={PLATE_OPACITY} />
          <Label {...centreOf(labelBox)} textAnchor="middle" fill={heading} fontFamily={font.bold}>
            {label}
          </Label>
        </>
      )}
      {changed && <Circle cx={x} cy={y} r={DOT_RADIUS_PT + 2} fill={heading} />}
      <Circle cx={x} cy={y} r={DOT_RADIUS_PT} fill={fill} stroke={stroke} strokeWidth={1.5} />
    </>
  );
}

export function ZoneChart({ rules, units, effects }: ZoneChartProps): ReactElement {
  const { body } = useColors();
  const width = useCardWidth() - 2 * space.lg;
  const plot = { width: width - CEILING_AXIS_PT, height: HEIGHT_PT - VISIBILITY_AXIS_PT };
  const zones = zonesOf(rules, plot);
  const dots = dotsOf(effects, rules, plot, compact(zones.map(({ nameBox }) => nameBox)));
  const spoken = effects.map(({ icao, after }) => `${icao} ${spokenVerdict(after)}`);
  return (
    <Drawing
      testID="rules-chart"
      width={width}
      height={HEIGHT_PT}
      description={['Chart of the categories by ceiling and visibility', ...spoken].join('. ')}
    >
      <G transform={`translate(${CEILING_AXIS_PT} 0)`}>
        {zones.map(({ category, outline, edge, nameBox }) => (
          <G key={category}>
            <Polygon points={pointList(outline)} fill={rules[category].color} fillOpacity={ZONE_OPACITY} />
            <Polyline points={pointList(edge)} fill="none" stroke={rules[category].color} strokeWidth={1.5} />
            {nameBox && (
              <Label {...centreOf(nameBox)} textAnchor="middle" fill={body}>
                {category}
              </Label>
            )}
          </G>
        ))}
        <Axes rules={rules} units={units} plot={plot} />
        {dots.reverse().map((dot) => (
          <AirportDot key={dot.label} dot={dot} rules={rules} />
        ))}
      </G>
    </Drawing>
  );
}
