// For an airport without a current METAR: the nearest airport that has one, labelled as another's throughout.
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import type { Reporting } from '../../core/nearby/reporting';
import { inPlainWords } from '../../core/reports/plainWords';
import type { MetarReport } from '../../core/reports/types';
import { type NearestMetar, useNearestMetar } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import type { Feed } from '../../state/weather/useFeed';
import { Card, Divider } from '../Card';
import { TagRow } from '../Tag';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { Hazards } from '../weather/Hazards';
import { ReadingGrid } from '../weather/MetarReading';
import { ObservedLine } from '../weather/ObservedLine';
import { NeighbourLabel } from './NeighbourLabel';
import { NeighbourSearch } from './NeighbourSearch';

interface BorrowedProps {
  airport: Airport;
  neighbour: Reporting<MetarReport>;
  weather: NearestMetar;
}

function Borrowed({ airport, neighbour, weather }: BorrowedProps): ReactElement {
  const { report } = neighbour;
  const { icao } = neighbour.airport;
  const sentence = inPlainWords(report, useFormat());
  return (
    <Card testID="neighbour-weather">
      <NeighbourLabel neighbour={neighbour} from={airport} answeredWithinKm={weather.answeredWithinKm} />
      <TagRow>
        <CategoryBadge verdict={weather.verdictOf(icao)} />
        <Text variant="strong">{`at ${icao}`}</Text>
      </TagRow>
      <ObservedLine report={report} />
      <Hazards conditions={report} />
      <ReadingGrid report={report} />
      {sentence !== '' && <Text>{sentence}</Text>}
      <Divider />
      <Text variant="small">{`This is another airport’s weather, and cloud heights are above ${icao}.`}</Text>
    </Card>
  );
}

export function NeighbourWeather({ airport, ownFeed }: { airport: Airport; ownFeed: Feed }): ReactElement {
  const weather = useNearestMetar(airport);
  return (
    <NeighbourSearch kind="METAR" search={weather} ownFeed={ownFeed}>
      {weather.nearest && <Borrowed airport={airport} neighbour={weather.nearest} weather={weather} />}
    </NeighbourSearch>
  );
}
