// Why the list is empty, and the change of filter that would fill it.
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { DEFAULT_FILTER, type NearbyFilter } from '../../core/nearby/listing';
import { whereabouts } from '../../core/nearby/words';
import type { ChangeFilter } from '../../state/nearby/useNearbyFilter';
import type { NearestMetar } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import { Button } from '../Button';
import { LoadingCard, StateCard } from '../StateCard';

interface NothingListedProps {
  filter: NearbyFilter;
  onChange: ChangeFilter;
  weather: NearestMetar;
}

export function NothingListed({ filter, onChange, weather }: NothingListedProps): ReactElement | null {
  const format = useFormat();
  const { around, pending, feed } = weather;
  if (!around) return null;
  const [closest] = around;
  const reset = closest && (
    <Button kind="primary" label="Show all airports" onPress={() => onChange(DEFAULT_FILTER)} />
  );

  if (filter.withWeather && closest && (feed.failure || pending)) {
    if (!feed.failure) return <LoadingCard label="Finding the airports that report" />;
    return (
      <StateCard
        icon={CloudSlashIcon}
        title="No current weather stored"
        message="It takes a connection to learn which airports report."
      >
        {reset}
      </StateCard>
    );
  }
  return (
    <StateCard
      icon={AirplaneTiltIcon}
      title={`No airports ${filter.withWeather ? 'with weather ' : ''}within ${format.distance(filter.radiusKm).text}`}
      message={
        closest
          ? `The closest of any kind is ${closest.airport.icao}, ${whereabouts(closest, format)}.`
          : 'Look further afield on the map, or around another airport.'
      }
    >
      {reset}
    </StateCard>
  );
}
