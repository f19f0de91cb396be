// The nearest real weather in plain words, for someone who is not a pilot, with its source and age.
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { RANGE_KM } from '../../core/nearby/area';
import { borrowingCaveats } from '../../core/nearby/words';
import { inPlainWords } from '../../core/reports/plainWords';
import type { NearestMetar } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { LoadingCard } from '../StateCard';
import { Text } from '../Text';
import { Hazards } from '../weather/Hazards';
import { ObservedLine } from '../weather/ObservedLine';
import { NeighbourLabel } from './NeighbourLabel';

interface NearestWeatherProps {
  weather: NearestMetar;
  from?: Airport;
}

/** Stands in while there is no report to show. A failure is for the screen's notice to tell. */
export function NoNearestWeather({ weather: { status } }: NearestWeatherProps): ReactElement | null {
  const range = useFormat().distance(RANGE_KM).text;
  if (status === 'loading') return <LoadingCard label="Finding the nearest weather" />;
  if (status !== 'none') return null;
  return <Notice tone="accent" icon={CloudSlashIcon} title={`No weather reports from the ${range} around`} />;
}

export function NearestWeather({ weather, from }: NearestWeatherProps): ReactElement {
  const format = useFormat();
  const { nearest, answeredWithinKm } = weather;
  if (!nearest) return <NoNearestWeather weather={weather} />;
  const caveats = borrowingCaveats(nearest, answeredWithinKm, from);
  return (
    <Card testID="nearest-weather">
      <Text variant="section" role="heading" aria-level={2}>
        {from ? 'Nearest other weather' : 'Nearest weather'}
      </Text>
      <Text variant="headline">
        {inPlainWords(nearest.report, format) || 'No sky, temperature or wind reported.'}
      </Text>
      <Hazards conditions={nearest.report} />
      <ObservedLine report={nearest.report} />
      <NeighbourLabel neighbour={nearest} from={from} />
      {caveats !== '' && (
        <Text variant="small" tone="caution">
          {caveats}
        </Text>
      )}
    </Card>
  );
}
