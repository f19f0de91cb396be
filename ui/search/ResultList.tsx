// A list of airports with their categories, under the weather's notice and whatever else heads it.
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { highlighter } from '../../core/airports/search/highlight';
import type { SearchMatch } from '../../core/airports/search/ranking';
import { useMetars } from '../../state/weather/useLatest';
import { space } from '../../theme';
import { CardSlice } from '../CardSlice';
import { usePageMargins } from '../usePageMargins';
import { FeedNotice } from '../weather/FeedNotice';
import { ResultRow } from './ResultRow';

interface ResultListProps {
  matches: readonly SearchMatch[];
  matchedText: string;
  onEndReached(): void;
  children: ReactNode;
}

// By default the list would follow its top row to wherever a new query ranks it.
const STAY_PUT = { disabled: true };
const keyOf = ({ airport }: SearchMatch): string => airport.icao;

export function ResultList({ matches, matchedText, onEndReached, children }: ResultListProps): ReactElement {
  const list = useRef<FlashListRef<SearchMatch>>(null);
  const highlight = useMemo(() => highlighter(matchedText), [matchedText]);
  const { latest, verdictOf, feed } = useMetars(
    useMemo(() => matches.map(({ airport }) => airport), [matches]),
  );
  useLayoutEffect(() => list.current?.scrollToTop(), [matchedText]);

  // Stable, so that a keystroke redraws no row.
  const renderItem = useCallback<ListRenderItem<SearchMatch>>(
    ({ item, index }) => (
      <CardSlice index={index} count={matches.length}>
        <ResultRow
          match={item}
          highlight={highlight}
          report={latest.get(item.airport.icao)?.report}
          verdict={verdictOf(item.airport.icao)}
        />
      </CardSlice>
    ),
    [matches.length, highlight, latest, verdictOf],
  );

  return (
    <FlashList
      ref={list}
      data={matches}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {matches.length > 0 && <FeedNotice feed={feed} />}
          {children}
          {/* Leaves a gap under the last of these, and none when there are none. */}
          <View />
        </View>
      }
      onEndReached={onEndReached}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={usePageMargins()}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
