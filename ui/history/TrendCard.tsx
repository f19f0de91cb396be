// History's chart: each report's category, then ceiling and visibility over the colours of the user's categories.
import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { categoryColor } from '../../core/category/rules';
import { type HistoryChart, historyChart } from '../../core/history/historyChart';
import type { Panel } from '../../core/history/panel';
import type { MetarReport } from '../../core/reports/types';
import { barBox } from '../../core/timeline/bars';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { type Appearance, font, space, useAppearance, useColors } from '../../theme';
import { Card } from '../Card';
import { CategoryBars } from '../charts/CategoryBars';
import { Drawing, Label, useCardWidth } from '../charts/Drawing';
import { Legend, LegendKey, SAMPLE } from '../charts/Legend';
import { TIME_AXIS_PT, TimeAxis } from '../charts/TimeAxis';

const ZONE_OPACITY: Record<Appearance, number> = { light: 0.22, dark: 0.4 };
const SAMPLE_LINE = `M1 ${SAMPLE.y + SAMPLE.height / 2}H${SAMPLE.width}`;

function Trace({ d, dotted }: { d: string; dotted?: boolean }): ReactElement {
  return (
    <Path
      d={d}
      stroke={useColors().heading}
      strokeWidth={2}
      strokeLinecap="round"
      strokeDasharray={dotted ? [0.1, 3.6] : undefined}
    />
  );
}

function Plot({ panel, chart: { scale, reported } }: { panel: Panel; chart: HistoryChart }): ReactElement {
  const rules = useRules();
  const { heading, pressed } = useColors();
  const opacity = ZONE_OPACITY[useAppearance()];
  return (
    <G>
      <Label x={scale.left} y={panel.titleY} variant="label" fontFamily={font.bold} fill={heading}>
        {panel.name}
      </Label>
      {panel.zones.map(({ category, y, height }) => (
        <G key={category}>
          <Rect {...barBox(scale, scale, { y, height })} fill={pressed} />
          {reported.map((interval) => (
            <Rect
              key={interval.from}
              {...barBox(interval, scale, { y, height })}
              fill={categoryColor(category, rules)}
              fillOpacity={opacity}
            />
          ))}
          <Label x={scale.right + space.xs} y={y + height / 2}>
            {category}
          </Label>
        </G>
      ))}
      {panel.ticks.map(({ y, label }) => (
        <Label key={y} x={scale.left - space.xs} y={y} textAnchor="end">
          {label}
        </Label>
      ))}
      <Path d={panel.trace.risers} stroke={heading} strokeOpacity={0.45} />
      <Trace d={panel.trace.exact} />
      <Trace d={panel.trace.bounded} dotted />
    </G>
  );
}

export const TrendCard = memo(function TrendCard({
  reports,
  now,
}: {
  reports: MetarReport[];
  now: number;
}): ReactElement {
  const rules = useRules();
  const format = useFormat();
  const { pressed, divider } = useColors();
  const width = useCardWidth() - 2 * space.lg;
  const chart = historyChart(reports, { width, now, rules, format });
  const { scale, panels, axisY, ratingsLane } = chart;
  return (
    <Card>
      <Drawing
        width={width}
        height={axisY + TIME_AXIS_PT}
        description={chart.description}
        testID="history-chart"
      >
        <Label x={scale.left - space.xs} y={ratingsLane.y + ratingsLane.height / 2} textAnchor="end">
          Category
        </Label>
        <Rect {...barBox(scale, scale, ratingsLane)} fill={pressed} />
        <CategoryBars spans={chart.ratings} scale={scale} lane={ratingsLane} finish="solid" />
        <Label x={scale.right + space.xs} y={ratingsLane.y + ratingsLane.height / 2}>
          Now
        </Label>
        {panels.map((panel) => (
          <Plot key={panel.name} panel={panel} chart={chart} />
        ))}
        <TimeAxis scale={scale} y={axisY} width={width} />
      </Drawing>
      <Legend shown={scale}>
        <LegendKey label="Measured">
          <Trace d={SAMPLE_LINE} />
        </LegendKey>
        {panels.some(({ trace }) => trace.bounded !== '') && (
          <LegendKey label="Unlimited or beyond measuring">
            <Trace d={SAMPLE_LINE} dotted />
          </LegendKey>
        )}
        {chart.hasGaps && (
          <LegendKey label="Gap in reports">
            <Rect {...SAMPLE} fill={pressed} stroke={divider} />
          </LegendKey>
        )}
      </Legend>
    </Card>
  );
});
