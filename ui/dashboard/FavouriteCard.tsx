// One favourite's card, with the ways to open, move and remove it.
import { isEqual } from 'es-toolkit';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { radius, size, space } from '../../theme';
import { openAirport } from '../airports/openAirport';
import { Card } from '../Card';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ArrangeSheet } from './ArrangeSheet';
import { FavouriteSummary, type FavouriteSummaryProps } from './FavouriteSummary';
import { SwipeAway } from './SwipeAway';
import { arrangeActions, type Arranging } from './useArranging';

const HOLD_MS = 350;

interface FavouriteCardProps extends FavouriteSummaryProps {
  position: number;
  count: number;
  arranging: Arranging;
  onGrab(): void;
}

export const FavouriteCard = memo(function FavouriteCard({
  position,
  count,
  arranging,
  onGrab,
  ...summary
}: FavouriteCardProps): ReactElement {
  const { favourite } = summary;
  const drag = useReorderableDrag();
  const [menuOpen, setMenuOpen] = useState(false);
  const actions = arrangeActions({ favourite, position }, count, arranging);
  const swipeOffset = useSharedValue(0);

  function lift(): void {
    selectionTick();
    onGrab();
    drag();
  }

  return (
    <View testID={`airport-${favourite.icao}`} style={styles.item}>
      <SwipeAway offset={swipeOffset} onGone={() => arranging.remove({ favourite, position })}>
        <Card style={styles.card}>
          <Touchable
            feedback="tint"
            // With a mouse, a swipe ends in a click.
            onPress={() => swipeOffset.get() === 0 && openAirport(favourite.icao)}
            onLongPress={lift}
            delayLongPress={HOLD_MS}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
            }
            style={styles.summary}
          >
            <FavouriteSummary {...summary} />
          </Touchable>
          <Touchable
            aria-label={`Reorder ${favourite.icao}`}
            onPressIn={lift}
            onPress={() => setMenuOpen(true)}
            style={[styles.handle, KEEP_TOUCH]}
          >
            <Icon glyph={DotsSixVerticalIcon} weight="bold" />
          </Touchable>
        </Card>
      </SwipeAway>
      {menuOpen && (
        <ArrangeSheet icao={favourite.icao} actions={actions} onClose={() => setMenuOpen(false)} />
      )}
    </View>
  );
}, isEqual);

/** Stops a browser from taking the touch for scrolling. Phones ignore it. */
const KEEP_TOUCH = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  item: { paddingBottom: space.betweenCards },
  card: { padding: 0, userSelect: 'none' },
  summary: { gap: space.sm, padding: space.lg, paddingTop: space.betweenCards, borderRadius: radius.card },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target + space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
