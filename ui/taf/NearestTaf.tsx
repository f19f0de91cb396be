// Points an airport without a forecast to the nearest that has one.
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { RANGE_KM } from '../../core/nearby/area';
import { useNearestTaf } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import { Button } from '../Button';
import { Card } from '../Card';
import { NeighbourLabel } from '../nearby/NeighbourLabel';
import { Section } from '../Section';
import { LoadingCard } from '../StateCard';
import { Text } from '../Text';
import { Timeline } from './Timeline';

export function NearestTaf({ airport, now }: { airport: Airport; now: number }): ReactElement {
  const { status, nearest, feed } = useNearestTaf(airport);
  const format = useFormat();
  return (
    <Section title="Nearest TAF">
      {status === 'loading' && <LoadingCard label="Looking for the nearest forecast" />}
      {nearest && (
        <Card>
          <NeighbourLabel neighbour={nearest} from={airport} />
          <Text variant="secondary">{`This forecast is for ${nearest.airport.icao}. Weather at ${airport.icao} may differ.`}</Text>
          {nearest.report.status === 'decoded' && <Timeline taf={nearest.report} now={now} />}
        </Card>
      )}
      {status === 'none' && (
        <Card>
          <Text>{`No airport within ${format.distance(RANGE_KM).text} has a current TAF.`}</Text>
        </Card>
      )}
      {status === 'failed' && (
        <Card>
          <Text>Could not look for the nearest forecast.</Text>
          <Button
            label={feed.refreshing ? 'Looking…' : 'Look again'}
            aria-busy={feed.refreshing}
            onPress={feed.refreshNow}
          />
        </Card>
      )}
    </Section>
  );
}
