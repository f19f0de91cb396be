// Ceiling against visibility: the four categories' zones, with airports at their present weather.
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline, Text as SvgText, type TextProps } from 'react-native-svg';
import { limitText } from '../../core/category/bands';
import { DOT_RADIUS_PT, dotsOf } from '../../core/category/editor/dots';
import type { Effect } from '../../core/category/editor/effects';
import { type Box, type Point, type Size, ticksOf, zonesOf } from '../../core/category/editor/zones';
import { categoryColor, type CategoryRules } from '../../core/category/rules';
import { spokenVerdict } from '../../core/category/verdict';
import { useFormat } from '../../state/user/useSettings';
import { font, space, typeScale, useColors } from '../../theme';

const HEIGHT_PT = 148;
const CEILING_AXIS_PT = 54;
const VISIBILITY_AXIS_PT = 18;
const ZONE_OPACITY = 0.2;
/** From the middle of a line of writing down to its baseline. */
const BASELINE_PT = 4;

interface ChartProps {
  rules: CategoryRules;
  effects: readonly Effect[];
}

const pointList = (points: Point[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ');

function Writing(props: TextProps): ReactElement {
  const { fontFamily, fontSize } = typeScale.tab;
  return (
    <SvgText
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useColors().muted}
      textAnchor="middle"
      {...props}
    />
  );
}

function BoxedWriting({ box, ...rest }: TextProps & { box: Box | null }): ReactElement | null {
  return box && <Writing x={box.x + box.width / 2} y={box.y + box.height / 2 + BASELINE_PT} {...rest} />;
}

function Axes({ rules, plot }: { rules: CategoryRules; plot: Size }): ReactElement {
  const format = useFormat();
  const bottomLine = plot.height + VISIBILITY_AXIS_PT - BASELINE_PT;
  return (
    <>
      {ticksOf(rules, 'ceiling', plot).map(({ value, at }) => (
        <Writing key={value} x={-space.xs} y={at + BASELINE_PT} textAnchor="end">
          {value === Infinity ? 'Higher' : limitText(value, 'ceiling', format)}
        </Writing>
      ))}
      {ticksOf(rules, 'visibility', plot).map(({ value, at }) => (
        <Writing
          key={value}
          x={value === Infinity ? plot.width : at}
          y={bottomLine}
          textAnchor={value === Infinity ? 'end' : 'middle'}
        >
          {value === Infinity ? 'More' : limitText(value, 'visibility', format)}
        </Writing>
      ))}
    </>
  );
}

function Plot({ rules, effects, plot }: ChartProps & { plot: Size }): ReactElement {
  const colors = useColors();
  const zones = zonesOf(rules, plot);
  const dots = dotsOf(effects, rules, plot, compact(zones.map(({ nameBox }) => nameBox)));
  return (
    <>
      {zones.map(({ category, outline, edge, nameBox }) => (
        <G key={category}>
          <Polygon points={pointList(outline)} fill={rules[category].color} fillOpacity={ZONE_OPACITY} />
          <Polyline
            points={pointList(edge)}
            fill="none"
            stroke={rules[category].color}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <BoxedWriting box={nameBox} fill={colors.body}>
            {category}
          </BoxedWriting>
        </G>
      ))}
      {dots.reverse().map(({ x, y, label, labelBox, verdict, changed }) => {
        const color = categoryColor(verdict.category, rules);
        const [fill, stroke] = verdict.stale || verdict.partial ? [colors.card, color] : [color, colors.card];
        return (
          <G key={label}>
            {changed && <Circle cx={x} cy={y} r={DOT_RADIUS_PT + 2} fill={colors.heading} />}
            <Circle cx={x} cy={y} r={DOT_RADIUS_PT} fill={fill} stroke={stroke} strokeWidth={1.5} />
            <BoxedWriting box={labelBox} fill={colors.heading} fontFamily={font.bold}>
              {label}
            </BoxedWriting>
          </G>
        );
      })}
    </>
  );
}

export function ZoneChart({ rules, effects }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plot = { width: width - CEILING_AXIS_PT, height: HEIGHT_PT - VISIBILITY_AXIS_PT };
  const spoken = effects.map(({ icao, after }) => `${icao} ${spokenVerdict(after)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={['Chart of the categories by ceiling and visibility', ...spoken].join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT_PT }}
    >
      {plot.width > 0 && (
        <Svg width={width} height={HEIGHT_PT} viewBox={`${-CEILING_AXIS_PT} 0 ${width} ${HEIGHT_PT}`}>
          <Plot rules={rules} effects={effects} plot={plot} />
          <Axes rules={rules} plot={plot} />
        </Svg>
      )}
    </View>
  );
}
