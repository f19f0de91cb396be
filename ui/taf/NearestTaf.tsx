// Points an airport without a forecast to the nearest that has one.
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { useNearestTaf } from '../../state/nearby/useNearestReporting';
import { useNow } from '../../state/useNow';
import type { Feed } from '../../state/weather/useFeed';
import { Card, Divider } from '../Card';
import { NeighbourLabel } from '../nearby/NeighbourLabel';
import { NeighbourSearch } from '../nearby/NeighbourSearch';
import { Text } from '../Text';
import { IssuedLine } from './IssuedLine';
import { Timeline } from './Timeline';

export function NearestTaf({ airport, ownFeed }: { airport: Airport; ownFeed: Feed }): ReactElement {
  const now = useNow();
  const search = useNearestTaf(airport);
  const { nearest, answeredWithinKm } = search;
  return (
    <NeighbourSearch kind="TAF" search={search} ownFeed={ownFeed}>
      {nearest && (
        <Card>
          <NeighbourLabel neighbour={nearest} from={airport} answeredWithinKm={answeredWithinKm} />
          <IssuedLine taf={nearest.report} now={now} />
          {nearest.report.status === 'decoded' && <Timeline taf={nearest.report} now={now} />}
          <Divider />
          <Text variant="small">{`This is another airport’s forecast, and the weather at ${airport.icao} may differ.`}</Text>
        </Card>
      )}
    </NeighbourSearch>
  );
}
