// A TAF's categories from start to end, with its temporary changes and hazards beneath and a mark at now.
import { type ReactElement, useMemo } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { Hazard } from '../../core/reports/hazards';
import type { TafReport } from '../../core/reports/types';
import { barBox, type Box, clearOf, hazardLabel } from '../../core/timeline/bars';
import { describeTimeline, nameHazards } from '../../core/timeline/periodWords';
import { tafTimeline } from '../../core/timeline/tafTimeline';
import { type NowMark, timelineLayout } from '../../core/timeline/timelineLayout';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { font, space, useColors } from '../../theme';
import { Bar, CategoryBars } from '../charts/CategoryBars';
import { Drawing, Label, useCardWidth } from '../charts/Drawing';
import { Legend, LegendKey, SAMPLE } from '../charts/Legend';
import { TIME_AXIS_PT, TimeAxis } from '../charts/TimeAxis';

function HazardBar({ box, hazards, lineX }: { box: Box; hazards: Hazard[]; lineX?: number }): ReactElement {
  const { caution, cautionTint } = useColors();
  const { x, y, width, height } = clearOf(lineX, box);
  return (
    <G>
      <Bar box={box} color={cautionTint} finish="solid" />
      <Bar box={box} color={caution} finish="hollow" />
      <Label x={x + width / 2} y={y + height / 2} textAnchor="middle" fontFamily={font.bold} fill={caution}>
        {hazardLabel(hazards, width)}
      </Label>
    </G>
  );
}

function Now({ mark: { x, flag }, axisY }: { mark: NowMark; axisY: number }): ReactElement {
  const { heading, card } = useColors();
  return (
    <G testID="now-mark">
      <Line x1={x} x2={x} y1={flag.height} y2={axisY} stroke={card} strokeWidth={4} />
      <Line x1={x} x2={x} y1={flag.height / 2} y2={axisY} stroke={heading} strokeWidth={2} />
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
  const lineX = nowMark?.x;
  const hazards = timeline.hazards.flatMap(({ value }) => value);
  const finish = nowMark ? 'solid' : 'hollow';
  return (
    <>
      <Drawing
        width={width}
        height={axisY + TIME_AXIS_PT}
        description={describeTimeline(timeline, now, format)}
        testID="taf-timeline"
      >
        <CategoryBars
          spans={timeline.prevailing}
          scale={scale}
          lane={lanes.prevailing}
          lineX={lineX}
          finish={finish}
        />
        <CategoryBars
          spans={timeline.temporary}
          scale={scale}
          lane={lanes.temporary}
          lineX={lineX}
          finish="hatched"
        />
        {timeline.hazards.map((span) => (
          <HazardBar
            key={span.from}
            box={barBox(span, scale, lanes.hazards)}
            hazards={span.value}
            lineX={lineX}
          />
        ))}
        <TimeAxis scale={scale} y={axisY} width={width} />
        {nowMark && <Now mark={nowMark} axisY={axisY} />}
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
        {hazards.length > 0 && (
          <LegendKey label={nameHazards(hazards)}>
            <HazardBar box={SAMPLE} hazards={hazards} />
          </LegendKey>
        )}
      </Legend>
    </>
  );
}
