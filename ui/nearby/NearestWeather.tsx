// The nearest real weather in plain words, for someone who is not a pilot, with its source and age.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Airport } from '../../core/airports/types';
import { inPlainWords } from '../../core/reports/plainWords';
import type { Nearby } from '../../state/nearby/useNearby';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { BadgeLine } from '../airports/BadgeLine';
import { openAirport } from '../airports/openAirport';
import { Card } from '../Card';
import { LoadingCard } from '../StateCard';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Hazards } from '../weather/Hazards';
import { ObservedLine } from '../weather/ObservedLine';
import { NeighbourLabel } from './NeighbourLabel';
import { NoneInRange } from './NeighbourSearch';

/** In points. The card waits at its usual height, so that the list hardly moves when the weather arrives. */
const USUAL_HEIGHT = { own: 136, borrowed: 204 };

export function NearestWeather({
  weather,
  lead,
  from,
}: Pick<Nearby, 'weather' | 'lead'> & { from?: Airport }): ReactElement | null {
  const format = useFormat();
  if (!lead) {
    // The screen's notice tells of a failure, and its empty list of there being no airports.
    if (weather.status === 'failed' || weather.around?.length === 0) return null;
    if (weather.status === 'none') return <NoneInRange kind="METAR" />;
    return (
      <LoadingCard label="Finding the nearest weather" minHeight={USUAL_HEIGHT[from ? 'own' : 'borrowed']} />
    );
  }
  const { report, airport } = lead;
  const own = airport.icao === from?.icao;
  const card = (
    <Card testID="nearest-weather" style={styles.card}>
      <BadgeLine verdict={own ? weather.verdictOf(airport.icao) : undefined}>
        <Text variant="section" role="heading" aria-level={2}>
          {own ? `Weather at ${airport.icao}` : 'Nearest weather'}
        </Text>
      </BadgeLine>
      <Text variant="headline">
        {inPlainWords(report, format) || 'No sky, temperature or wind reported.'}
      </Text>
      <Hazards conditions={report} />
      <ObservedLine report={report} />
      {!own && <NeighbourLabel neighbour={lead} from={from} answeredWithinKm={weather.answeredWithinKm} />}
    </Card>
  );
  // The centre is not in the list, so this card is the way back to it.
  return own ? <Touchable onPress={() => openAirport(airport.icao)}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
