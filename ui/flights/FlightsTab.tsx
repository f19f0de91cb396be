// Airport Detail's Flights tab: departures and arrivals, where the source has them.
import { AirplaneTakeoffIcon } from 'phosphor-react-native/src/icons/AirplaneTakeoff';
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { movementsOf } from '../../core/flights/board';
import type { FlightMovement } from '../../core/flights/types';
import { useOtherAirports } from '../../state/flights/useOtherAirports';
import { useNow } from '../../state/useNow';
import { useFormat } from '../../state/user/useSettings';
import { useListing } from '../../state/weather/useListing';
import { RowsCard } from '../Card';
import { Row } from '../Row';
import { Section } from '../Section';
import { LoadingCard, StateCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { FlightRow } from './FlightRow';

function Board({ title, movements }: { title: string; movements: FlightMovement[] }): ReactElement {
  const others = useOtherAirports(movements);
  const format = useFormat();
  const now = useNow();
  return (
    <Section title={title}>
      <RowsCard>
        {movements.length === 0 && <Row label="None listed" />}
        {movements.map((movement) => (
          <FlightRow
            key={movement.id}
            movement={movement}
            other={others?.get(movement.otherIcao)}
            format={format}
            now={now}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

function NoSchedule({ message }: { message: string }): ReactElement {
  return (
    <StateCard
      icon={AirplaneTakeoffIcon}
      title="No schedule data"
      message={`${message} Ask the airport or the airline for times.`}
    />
  );
}

export function FlightsTab({ airport }: { airport: Airport }): ReactElement {
  const { listing, feed } = useListing('movements', airport);
  if (!listing && !feed.failure) return <LoadingCard label="Loading flights" />;
  // Being online would change nothing, so there is no offline banner.
  if (listing?.items === null) return <NoSchedule message="The weather source does not carry flights." />;
  const movements = listing?.items ?? [];
  return (
    <>
      <FeedNotice feed={feed} />
      {movements.length === 0 ? (
        <NoSchedule
          message={
            listing ? `The source lists no flights for ${airport.icao}.` : 'Flights could not be loaded.'
          }
        />
      ) : (
        <>
          <Board title="Departures" movements={movementsOf(movements, 'departure')} />
          <Board title="Arrivals" movements={movementsOf(movements, 'arrival')} />
        </>
      )}
    </>
  );
}
