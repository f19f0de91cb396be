// Lets a card be swiped to the left, off the list.
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionMs, radius, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';

const FAR_ENOUGH_POINTS = 120;
/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.05;
const SLIDE = { duration: motionMs.transition };

interface SwipeAwayProps {
  /** Holds how far the card has slid: 0 at rest, and negative to the left. */
  offset: SharedValue<number>;
  onGone(): Promise<void>;
  children: ReactNode;
}

export function SwipeAway({ offset, onGone, children }: SwipeAwayProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const revealed = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.get() / FAR_ENOUGH_POINTS) }));

  // If the removal could not be saved, the card is still in the list and must come back.
  const finish = (): void => void onGone().then(() => offset.set(withTiming(0, SLIDE)));

  const swipe = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-10, 10])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, completed) => {
      const gone = completed && -(translationX + velocityX * COAST_SECONDS) > FAR_ENOUGH_POINTS;
      offset.set(
        withTiming(gone ? -width : 0, SLIDE, (finished) => {
          if (gone && finished) scheduleOnRN(finish);
        }),
      );
    });

  return (
    <View>
      <Animated.View style={[styles.behind, revealed]}>
        <Icon glyph={TrashIcon} tone="danger" size={26} />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={sliding}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.dangerTint,
  },
}));
