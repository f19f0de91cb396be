// What is around a known centre: the nearest weather, the filters and the list.
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import type { Position } from '../../core/geo/greatCircle';
import { useNearby } from '../../state/nearby/useNearby';
import { useNearbyFilter } from '../../state/nearby/useNearbyFilter';
import { useFormat } from '../../state/user/useSettings';
import { RowsCard } from '../Card';
import { Footnote } from '../Section';
import { ReadFailedCard } from '../StateCard';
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
                    report={weather.latest.get(nearby.airport.icao)?.report}
                    withRunway={from !== undefined}
                    format={format}
                  />
                ))}
              </RowsCard>
              <Footnote>Bearings are true, and arrows have north at the top.</Footnote>
            </>
          )}
        </>
      )}
    </NearbyPage>
  );
}
