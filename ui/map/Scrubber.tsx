// Picks the time that the map shows, from Now to a day ahead: by dragging, by its arrows, or by a screen reader's swipes.
import { clamp } from 'es-toolkit';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { forecastTimeAt, MAX_HOURS_AHEAD } from '../../core/map/forecastTime';
import { useFormat } from '../../state/user/useSettings';
import { COLORS, radius, space, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CHROME_TEXT_SCALE, Tile } from './Tile';

const THUMB_POINTS = 22;
const TICK_STEPS = [0, 6, 12, 18, 24];
const TICK_LABEL_POINTS = 44;
const ACTIONS = [
  { name: 'increment', label: 'An hour later' },
  { name: 'decrement', label: 'An hour earlier' },
];

const shareOf = (step: number): `${number}%` => `${(100 * step) / MAX_HOURS_AHEAD}%`;

interface ScrubberProps {
  step: number;
  now: number;
  onChange(step: number): void;
}

export function Scrubber({ step, now, onChange }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const time = forecastTimeAt(step, now);
  const reading = time === null ? 'Now, as observed' : `Forecast for ${format.time(time, now)}`;

  function moveTo(wanted: number): void {
    const next = clamp(Math.round(wanted), 0, MAX_HOURS_AHEAD);
    if (next === step) return;
    selectionTick();
    onChange(next);
  }

  const follow = ({ x }: { x: number }): void =>
    moveTo(((x - THUMB_POINTS / 2) / (width - THUMB_POINTS)) * MAX_HOURS_AHEAD);
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);

  return (
    <Tile card style={styles.scrubber}>
      <IconButton
        icon={CaretLeftIcon}
        label="An hour earlier"
        onPress={() => moveTo(step - 1)}
        style={styles.arrow}
      />
      <GestureDetector gesture={drag}>
        <View
          accessible
          // iOS gives role="slider" no Adjustable trait, without which VoiceOver cannot move it.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label="Forecast time"
          aria-valuemin={0}
          aria-valuemax={MAX_HOURS_AHEAD}
          aria-valuenow={step}
          aria-valuetext={reading}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <Text
            variant="control"
            tone={time === null ? 'heading' : 'caution'}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            style={styles.reading}
          >
            {reading}
          </Text>
          <View style={styles.rail}>
            <View style={styles.track} />
            <View style={[styles.track, styles.passed, { width: shareOf(step) }]} />
            <View style={[styles.thumb, time !== null && styles.thumbAhead, { left: shareOf(step) }]} />
            {TICK_STEPS.map((tick) => (
              <Text
                key={tick}
                variant="tab"
                tone="muted"
                allowFontScaling={false}
                style={[styles.tick, { left: shareOf(tick) }]}
              >
                {tick === 0 ? 'Now' : `+${tick} h`}
              </Text>
            ))}
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon={CaretRightIcon}
        label="An hour later"
        onPress={() => moveTo(step + 1)}
        style={styles.arrow}
      />
    </Tile>
  );
}

const useStyles = themedStyles((colors) => ({
  scrubber: { flexShrink: 0, flexDirection: 'row', alignItems: 'center' },
  arrow: { backgroundColor: 'transparent' },
  slider: { flex: 1, paddingTop: space.sm, paddingBottom: space.xl - 2, cursor: 'pointer' },
  reading: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  rail: { height: THUMB_POINTS, marginHorizontal: THUMB_POINTS / 2, marginTop: 2, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  passed: { position: 'absolute', backgroundColor: colors.star },
  thumb: {
    position: 'absolute',
    width: THUMB_POINTS,
    height: THUMB_POINTS,
    marginLeft: -THUMB_POINTS / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: COLORS.light.card,
  },
  thumbAhead: { borderColor: colors.star },
  tick: {
    position: 'absolute',
    top: THUMB_POINTS,
    width: TICK_LABEL_POINTS,
    marginLeft: -TICK_LABEL_POINTS / 2,
    textAlign: 'center',
  },
}));
