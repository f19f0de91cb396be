// A sheet for choosing the airport to look around: a search, or one of the favourites and those opened last.
import { uniqBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { highlighter } from '../../core/airports/search/highlight';
import { useRecentAirports } from '../../state/search/useRecentAirports';
import { useSearch } from '../../state/search/useSearch';
import { useFavourites } from '../../state/user/useFavourites';
import { space } from '../../theme';
import { RowsCard } from '../Card';
import { selectionTick } from '../haptics';
import { ResultWords } from '../search/ResultRow';
import { NoMatchCard, StartCard } from '../search/SearchCards';
import { SearchField } from '../search/SearchField';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { ReadFailedCard } from '../StateCard';
import { Touchable } from '../Touchable';

interface Choosing {
  onChoose(icao: string): void;
}

function Choices({ onChoose }: Choosing): ReactElement {
  const search = useSearch();
  const { result, failed } = search;
  const recent = useRecentAirports().airports;
  const favourites = useFavourites().data;
  const highlight = useMemo(() => highlighter(result?.matchedText ?? ''), [result?.matchedText]);
  const familiar = useMemo(() => {
    const airports = [...(recent ?? []), ...(favourites ?? []).flatMap(({ airport }) => airport ?? [])];
    return uniqBy(airports, ({ icao }) => icao).map((airport) => ({ airport, otherNames: [] }));
  }, [recent, favourites]);
  const matches = result?.matches ?? familiar;

  function heading(): ReactElement | null {
    if (failed) return <ReadFailedCard what="the airport list" onRetry={search.retry} />;
    if (!result)
      return matches.length > 0 ? (
        <Section title="Recent and favourite" />
      ) : (
        <StartCard onChoose={search.submit} />
      );
    const matched = matches.length > 0 && result.spellings.length === 0;
    return matched ? null : <NoMatchCard spellings={result.spellings} onChoose={search.submit} />;
  }

  return (
    // At full height, so that the field stays put as results come and go.
    <View style={[styles.choices, { minHeight: useWindowDimensions().height }]}>
      <SearchField search={search} autoFocus />
      {heading()}
      <RowsCard>
        {matches.map((match) => (
          <Touchable
            key={match.airport.icao}
            testID={`choose-${match.airport.icao}`}
            feedback="tint"
            onPress={() => {
              selectionTick();
              onChoose(match.airport.icao);
            }}
            style={styles.row}
          >
            <ResultWords match={match} highlight={highlight} />
          </Touchable>
        ))}
      </RowsCard>
    </View>
  );
}

export function AirportChooser({
  visible,
  onClose,
  onChoose,
}: Choosing & { visible: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet visible={visible} title="Near an airport" closeLabel="Cancel" onClose={onClose}>
      <Choices onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.md },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
