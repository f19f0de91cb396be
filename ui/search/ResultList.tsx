// A list of airports with their categories, under the weather's notice and whatever else heads it.
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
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

export function ResultList({ matches, matchedText, onEndReached, children }: ResultListProps): ReactElement {
  const highlight = useMemo(() => highlighter(matchedText), [matchedText]);
  const { latest, verdictOf, feed } = useMetars(
    useMemo(() => matches.map(({ airport }) => airport), [matches]),
  );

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

  // A new list for each query starts at the top, and its rows keep no reading order from the last one.
  return (
    <FlashList
      key={matchedText}
      data={matches}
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
      contentContainerStyle={usePageMargins()}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
