// A TAF's categories from start to end, with its temporary changes and hazards beneath and a mark at now.
import { type ReactElement, useMemo } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import type { TafReport } from '../../core/reports/types';
import { barBox, type Box, hazardLabel } from '../../core/timeline/bars';
import { describeTimeline } from '../../core/timeline/periodWords';
import { tafTimeline } from '../../core/timeline/tafTimeline';
import { type NowMark, timelineLayout } from '../../core/timeline/timelineLayout';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { space, useColors } from '../../theme';
import { Bar, CategoryBars } from '../charts/CategoryBars';
import { Drawing, Label, useCardWidth } from '../charts/Drawing';
import { Legend, LegendKey, SAMPLE } from '../charts/Legend';
import { TIME_AXIS_PT, TimeAxis } from '../charts/TimeAxis';

function HazardBar({ box, label }: { box: Box; label: string }): ReactElement {
  const { caution, cautionTint } = useColors();
  return (
    <G>
      <Bar box={box} color={cautionTint} finish="solid" />
      <Label x={box.x + box.width / 2} y={box.y + box.height / 2} textAnchor="middle" fill={caution}>
        {label}
      </Label>
    </G>
  );
}

/** Its line shows only at the edges of the lanes, so that it never strikes out a bar's name. */
function Now({ mark: { x, flag, path } }: { mark: NowMark }): ReactElement {
  const { heading, card } = useColors();
  return (
    <G testID="now-mark">
      <Path d={path} stroke={card} strokeWidth={4} />
      <Path d={path} stroke={heading} strokeWidth={2} />
      <Line x1={x} x2={x} y1={flag.height / 2} y2={flag.height} stroke={heading} strokeWidth={2} />
      <Rect {...flag} rx={flag.height / 2} fill={heading} />
      <Label x={flag.x + flag.width / 2} y={flag.height / 2} textAnchor="middle" fill={card}>
        Now
      </Label>
    </G>
  );
}

export function Timeline({ taf, now }: { taf: TafReport; now: number }): ReactElement {
  const rules = useRules();
  const format = useFormat();
  const { muted } = useColors();
  const width = useCardWidth() - 2 * space.lg;
  const timeline = useMemo(() => tafTimeline(taf, rules), [taf, rules]);
  const { scale, lanes, axisY, nowMark } = timelineLayout(taf, timeline, now, width);
  const finish = nowMark ? 'solid' : 'hollow';
  return (
    <>
      <Drawing
        width={width}
        height={axisY + TIME_AXIS_PT}
        description={describeTimeline(timeline, now, format)}
        testID="taf-timeline"
      >
        <CategoryBars spans={timeline.prevailing} scale={scale} lane={lanes.prevailing} finish={finish} />
        <CategoryBars spans={timeline.temporary} scale={scale} lane={lanes.temporary} finish="hatched" />
        {timeline.hazards.map((span) => {
          const box = barBox(span, scale, lanes.hazards);
          return <HazardBar key={span.from} box={box} label={hazardLabel(span.value, box.width)} />;
        })}
        <TimeAxis scale={scale} y={axisY} width={width} />
        {nowMark && <Now mark={nowMark} />}
      </Drawing>
      <Legend shown={scale}>
        <LegendKey label="Prevailing">
          <Bar box={SAMPLE} color={muted} finish={finish} />
        </LegendKey>
        {timeline.temporary.length > 0 && (
          <LegendKey label="Temporary or possible">
            <Bar box={SAMPLE} color={muted} finish="hatched" />
          </LegendKey>
        )}
        {timeline.hazards.length > 0 && (
          <LegendKey label="Hazard">
            <HazardBar box={SAMPLE} label="!" />
          </LegendKey>
        )}
      </Legend>
    </>
  );
}
