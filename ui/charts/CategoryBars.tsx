// Categories along a time scale: solid when they prevail, hatched when they pass, hollow when they can't be relied on.
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { Rating } from '../../core/category/rate';
import { categoryColor } from '../../core/category/rules';
import { barBox, barLabel, type Box, clearOf, hatchPath, type Lane } from '../../core/timeline/bars';
import type { Span } from '../../core/timeline/spans';
import type { TimeScale } from '../../core/timeline/timeScale';
import { useRules } from '../../state/user/useRules';
import { font, inkOn, useColors } from '../../theme';
import { Label } from './Drawing';

type Finish = 'solid' | 'hatched' | 'hollow';

const CORNER_PT = 3;
/** Half of it is the outline's, and the rest parts a bar from the next. */
const INSET_PT = 1;

export function Bar({ box, color, finish }: { box: Box; color: string; finish: Finish }): ReactElement {
  const inset = Math.min(INSET_PT, box.width / 3);
  const inner = { ...box, x: box.x + inset, width: box.width - 2 * inset };
  return (
    <G>
      <Rect
        {...inner}
        rx={CORNER_PT}
        fill={color}
        fillOpacity={finish === 'solid' ? 1 : 0.08}
        stroke={color}
      />
      {finish === 'hatched' && (
        <Path d={hatchPath(inner)} stroke={color} strokeOpacity={0.42} strokeWidth={2} />
      )}
    </G>
  );
}

interface CategoryBarsProps {
  spans: Span<Rating>[];
  scale: TimeScale;
  lane: Lane;
  finish: Finish;
  /** Where a line is drawn across the bars. */
  lineX?: number;
}

export function CategoryBars({ spans, scale, lane, finish, lineX }: CategoryBarsProps): ReactElement {
  const rules = useRules();
  const { heading } = useColors();
  return (
    <G>
      {spans.map((span) => {
        const box = barBox(span, scale, lane);
        const color = categoryColor(span.value.category, rules);
        const ownFinish = finish === 'solid' && span.value.partial ? 'hollow' : finish;
        const room = clearOf(lineX, box);
        const label = barLabel(span.value, room.width);
        return (
          <G key={span.from}>
            <Bar box={box} color={color} finish={ownFinish} />
            {label !== undefined && (
              <Label
                x={room.x + room.width / 2}
                y={room.y + room.height / 2}
                textAnchor="middle"
                fontFamily={font.bold}
                fill={ownFinish === 'solid' ? inkOn(color) : heading}
              >
                {label}
              </Label>
            )}
          </G>
        );
      })}
    </G>
  );
}
