// What is around a known centre: the nearest weather, the filters and the list.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Airport } from '../../core/airports/types';
import type { Position } from '../../core/geo/greatCircle';
import { useNearby } from '../../state/nearby/useNearby';
import { useNearbyFilter } from '../../state/nearby/useNearbyFilter';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { RowsCard } from '../Card';
import { ReadFailedCard } from '../StateCard';
import { Text } from '../Text';
import { FeedNotice } from '../weather/FeedNotice';
import { useManualRefresh } from '../weather/useManualRefresh';
import { NearbyFilters } from './NearbyFilters';
import { type CentreChoice, NearbyPage } from './NearbyPage';
import { NearbyRow } from './NearbyRow';
import { NearestWeather } from './NearestWeather';
import { NothingListed } from './NothingListed';

interface NearbyResultsProps {
  choice: CentreChoice;
  centre: Position | Airport;
  /** What a refresh does besides fetching the weather. */
  onRefresh?(): unknown;
}

export function NearbyResults({ choice, centre, onRefresh }: NearbyResultsProps): ReactElement {
  const format = useFormat();
  const [filter, changeFilter] = useNearbyFilter();
  const { rows, readFailed, weather, lead, retry } = useNearby(centre, filter);
  const refresh = useManualRefresh({
    ...weather.feed,
    refreshNow() {
      onRefresh?.();
      return weather.feed.refreshNow();
    },
  });
  const from = 'icao' in centre ? centre : undefined;
  return (
    <NearbyPage choice={choice} refresh={refresh}>
      <FeedNotice feed={weather.feed} />
      {readFailed && <ReadFailedCard what="the airport list" onRetry={retry} />}
      {rows && (
        <>
          <NearestWeather weather={weather} lead={lead} from={from} />
          <NearbyFilters filter={filter} onChange={changeFilter} />
          {rows.length === 0 ? (
            <NothingListed filter={filter} onChange={changeFilter} weather={weather} />
          ) : (
            <>
              <RowsCard>
                {rows.map((nearby) => (
                  <NearbyRow
                    key={nearby.airport.icao}
                    nearby={nearby}
                    verdict={weather.verdictOf(nearby.airport.icao)}
                    withRunway={from !== undefined}
                    format={format}
                  />
                ))}
              </RowsCard>
              <Text variant="small" style={styles.note}>
                Bearings are true, and arrows have north at the top.
              </Text>
            </>
          )}
        </>
      )}
    </NearbyPage>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.sm } });
