// For an airport without a current METAR: the nearest airport that has one, labelled as another's throughout.
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../core/airports/types';
import type { Reporting } from '../../core/nearby/reporting';
import { borrowingCaveats } from '../../core/nearby/words';
import { inPlainWords } from '../../core/reports/plainWords';
import type { MetarReport } from '../../core/reports/types';
import { type NearestMetar, useNearestMetar } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Notice } from '../Notice';
import { Reading } from '../Reading';
import { Section } from '../Section';
import { LoadingCard } from '../StateCard';
import { TagRow } from '../Tag';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { Hazards } from '../weather/Hazards';
import { ObservedLine } from '../weather/ObservedLine';
import { NoWeatherInRange } from './NearestWeather';
import { NeighbourLabel } from './NeighbourLabel';

interface BorrowedProps {
  airport: Airport;
  neighbour: Reporting<MetarReport>;
  weather: NearestMetar;
}

function Borrowed({ airport, neighbour, weather }: BorrowedProps): ReactElement {
  const format = useFormat();
  const { report } = neighbour;
  const { icao } = neighbour.airport;
  const sentence = inPlainWords(report, format);
  const caveats = borrowingCaveats(neighbour, weather.answeredWithinKm, airport);
  return (
    <Section title="Nearest report">
      <Card testID="neighbour-weather">
        <NeighbourLabel neighbour={neighbour} from={airport} />
        <TagRow>
          <CategoryBadge verdict={weather.verdictOf(icao)} />
          <Text variant="strong">{`at ${icao}`}</Text>
        </TagRow>
        {caveats !== '' && (
          <Text variant="control" tone="caution">
            {caveats}
          </Text>
        )}
        <ObservedLine report={report} />
        <Hazards conditions={report} />
        <View style={styles.readings}>
          <Reading style={styles.reading} label="Ceiling" quantity={format.ceiling(report)} />
          <Reading
            style={styles.reading}
            label="Visibility"
            quantity={format.visibility(report.visibilitySm, report.visibilityBound)}
          />
          <Reading style={styles.reading} label="Wind" quantity={format.wind(report)} />
          <Reading style={styles.reading} label="Altimeter" quantity={format.pressure(report.altimeterHpa)} />
        </View>
        {sentence !== '' && <Text>{sentence}</Text>}
        <Divider />
        <Text variant="small">
          {`This is another airport’s weather, and cloud heights are above ${icao}.`}
        </Text>
      </Card>
    </Section>
  );
}

export function NeighbourWeather({ airport }: { airport: Airport }): ReactElement {
  const weather = useNearestMetar(airport);
  const { nearest, status, feed, retry } = weather;
  return (
    <>
      {(status === 'failed' || feed.failure !== null) && (
        <Notice icon={WarningCircleIcon} title="Could not update the weather nearby">
          <Button kind="link" label={feed.refreshing ? 'Trying…' : 'Try again'} onPress={retry} />
        </Notice>
      )}
      {status === 'loading' && <LoadingCard label="Finding the nearest report" />}
      {status === 'none' && <NoWeatherInRange />}
      {nearest && <Borrowed airport={airport} neighbour={nearest} weather={weather} />}
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  reading: { minWidth: '50%', paddingRight: space.sm },
});
