// The favourites as a list that can be dragged into order.
import { cloneElement, type ReactElement, useCallback, useState } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { LocatedFavourite } from '../../core/favourites/locateFavourites';
import { useNow } from '../../state/useNow';
import type { Metars } from '../../state/weather/useLatest';
import { space } from '../../theme';
import { usePageMargins, useTabBarEdges } from '../usePageMargins';
import { FeedNotice } from '../weather/FeedNotice';
import { FavouriteCard } from './FavouriteCard';
import { useArranging } from './useArranging';
import { useDragPan } from './useDragPan';

const LIFTED = { opacity: 1 };
const CARDS_ON_A_SCREEN = 6;

interface FavouriteListProps {
  favourites: readonly LocatedFavourite[];
  metars: Metars;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function FavouriteList({ favourites, metars, refreshControl }: FavouriteListProps): ReactElement {
  const { feed, latest, verdictOf } = metars;
  const margins = usePageMargins();
  const { paddingHorizontal } = margins;
  const tabBarTop = useTabBarEdges().upper;
  const arranging = useArranging();
  const now = useNow();

  const lifted = useSharedValue(false);
  const dragPan = useDragPan(lifted);
  const [dragging, setDragging] = useState(false);
  // Besides pausing Android's pull, this redraws the list, which then drops a card that the finger has already left.
  const onGrab = useCallback(() => setDragging(true), []);
  const onDragStart = useCallback(() => {
    'worklet';
    lifted.set(true);
  }, [lifted]);
  const onDragEnd = useCallback(() => {
    'worklet';
    lifted.set(false);
    scheduleOnRN(setDragging, false);
  }, [lifted]);

  // The list leaves a dropped card where it fell, so after a failed save it starts afresh from the stored order.
  const [failedDrops, setFailedDrops] = useState(0);
  async function reorder({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const moved = favourites[from];
    if (moved && !(await arranging.move(moved, to))) setFailedDrops((count) => count + 1);
  }

  return (
    <>
      {(feed.offline || feed.failure) && (
        <View style={[styles.notice, { paddingHorizontal }]}>
          <FeedNotice feed={feed} />
        </View>
      )}
      <ReorderableList
        key={failedDrops}
        data={favourites as LocatedFavourite[]}
        keyExtractor={({ icao }) => icao}
        renderItem={({ item, index }) => (
          <FavouriteCard
            favourite={item}
            position={index}
            count={favourites.length}
            report={latest.get(item.icao)?.report ?? null}
            verdict={verdictOf(item.icao)}
            now={now}
            arranging={arranging}
            onGrab={onGrab}
          />
        )}
        onReorder={reorder}
        onDragStart={onDragStart}
        onDragEnd={onDragEnd}
        panGesture={dragPan}
        cellAnimations={LIFTED}
        autoscrollThresholdOffset={{ end: tabBarTop }}
        refreshControl={cloneElement(refreshControl, { enabled: !dragging })}
        initialNumToRender={CARDS_ON_A_SCREEN}
        contentContainerStyle={margins}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: space.md } });
