// The hours and days under a chart.
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { type TimeScale, timeTicks } from '../../core/timeline/timeScale';
import { useFormat } from '../../state/user/useSettings';
import { useColors } from '../../theme';
import { Label } from './Drawing';

export const TIME_AXIS_PT = 36;
const HALF_HOUR_LABEL_PT = 7;
const HALF_DAY_LABEL_PT = 20;

interface TimeAxisProps {
  scale: TimeScale;
  y: number;
  /** The drawing's, inside which labels stay. */
  width: number;
}

export function TimeAxis({ scale, y, width }: TimeAxisProps): ReactElement {
  const colors = useColors();
  const inside = (x: number, margin: number): number => clamp(x, margin, width - margin);
  return (
    <G>
      {timeTicks(scale, useFormat()).map(({ x, hour, day }) => (
        <G key={x}>
          <Line x1={x} x2={x} y1={y} y2={y + 4} stroke={colors.outline} />
          <Label x={inside(x, HALF_HOUR_LABEL_PT)} y={y + 13} textAnchor="middle">
            {hour}
          </Label>
          {day !== null && (
            <Label x={inside(x, HALF_DAY_LABEL_PT)} y={y + 28} textAnchor="middle" fill={colors.heading}>
              {day}
            </Label>
          )}
        </G>
      ))}
    </G>
  );
}
