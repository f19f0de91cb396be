// Search: the field, and under it the matches or the airports opened last.
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentAirports } from '../../state/search/useRecentAirports';
import { useSearch } from '../../state/search/useSearch';
import { space } from '../../theme';
import { Button } from '../Button';
import { Page } from '../Page';
import { Section } from '../Section';
import { ReadFailedCard } from '../StateCard';
import { usePageMargins } from '../usePageMargins';
import { ResultList } from './ResultList';
import { NoMatchCard, StartCard } from './SearchCards';
import { SearchField } from './SearchField';

export function SearchScreen(): ReactElement {
  const { paddingHorizontal } = usePageMargins();
  const recent = useRecentAirports();
  const search = useSearch();
  const { result, failed } = search;
  const matches = useMemo(() => {
    if (failed) return [];
    return result?.matches ?? recent.airports?.map((airport) => ({ airport, otherNames: [] })) ?? [];
  }, [failed, result, recent.airports]);

  function heading(): ReactElement | null {
    if (failed) return <ReadFailedCard what="the airport list" onRetry={search.retry} />;
    if (result) {
      if (matches.length && !result.spellings.length) return null;
      return (
        <>
          <NoMatchCard spellings={result.spellings} onChoose={search.submit} />
          {matches.length > 0 && <Section title="Closest spelling" />}
        </>
      );
    }
    if (!recent.airports) return null;
    if (!matches.length) return <StartCard onChoose={search.submit} />;
    return (
      <View style={styles.recent}>
        <View style={styles.recentTitle}>
          <Section title="Recently opened" />
        </View>
        <Button
          kind="link"
          label="Clear"
          aria-label="Clear recently opened airports"
          onPress={recent.clear}
        />
      </View>
    );
  }

  return (
    <Page title="Search">
      <View style={[styles.field, { paddingHorizontal }]}>
        <SearchField search={search} />
      </View>
      <ResultList matches={matches} matchedText={result?.matchedText ?? ''} onEndReached={search.showMore}>
        {heading()}
      </ResultList>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: space.md },
  // The button's touch area takes the place of the gap under a heading.
  recent: { flexDirection: 'row', alignItems: 'baseline', marginBottom: -space.sm },
  recentTitle: { flex: 1 },
});
