// The nearest real weather in plain words, for someone who is not a pilot, with its source and age.
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Airport } from '../../core/airports/types';
import { RANGE_KM } from '../../core/nearby/area';
import { borrowingCaveats } from '../../core/nearby/words';
import { inPlainWords } from '../../core/reports/plainWords';
import type { Nearby } from '../../state/nearby/useNearby';
import { useFormat } from '../../state/user/useSettings';
import { space, useColors } from '../../theme';
import { BadgeLine } from '../airports/BadgeLine';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Hazards } from '../weather/Hazards';
import { ObservedLine } from '../weather/ObservedLine';
import { NeighbourLabel } from './NeighbourLabel';

/** In points. The card waits at its usual height, so that the list hardly moves when the weather arrives. */
const USUAL_HEIGHT = { own: 136, borrowed: 204 };

export function NoWeatherInRange(): ReactElement {
  const range = useFormat().distance(RANGE_KM).text;
  return <Notice tone="accent" icon={CloudSlashIcon} title={`No current weather within ${range}`} />;
}

export function NearestWeather({
  weather,
  lead,
  from,
}: Pick<Nearby, 'weather' | 'lead'> & { from?: Airport }): ReactElement | null {
  const format = useFormat();
  const { accent } = useColors();
  if (!lead) {
    // The screen's notice tells of a failure, and its empty list of there being no airports.
    if (weather.status === 'failed' || weather.around?.length === 0) return null;
    if (weather.status === 'none') return <NoWeatherInRange />;
    return (
      <Card style={[styles.waiting, { minHeight: from ? USUAL_HEIGHT.own : USUAL_HEIGHT.borrowed }]}>
        <ActivityIndicator aria-hidden color={accent} />
        <Text variant="secondary">Finding the nearest weather</Text>
      </Card>
    );
  }
  const { report, airport } = lead;
  const own = airport.icao === from?.icao;
  const caveats = borrowingCaveats(lead, weather.answeredWithinKm, from);
  return (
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
      {!own && <NeighbourLabel neighbour={lead} from={from} />}
      {caveats !== '' && (
        <Text variant="small" tone="caution">
          {caveats}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  waiting: { alignItems: 'center', justifyContent: 'center' },
});
