// The Info tab: where the airport is, its frequencies and its runways, all from the bundled database.
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import airportData from '../../assets/airports.json';
import type { Airport } from '../../core/airports/types';
import { airportFacts, frequencyLine, runwayLine } from '../../core/info/airportFacts';
import { formatDay } from '../../core/time/formatTime';
import { useFacilities } from '../../state/useFacilities';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Button } from '../Button';
import { RowsCard } from '../Card';
import { FactRow } from '../FactRow';
import { returnToTab } from '../shell/tabs';
import { ReadFailedCard } from '../StateCard';
import { Text } from '../Text';
import { FacilityList } from './FacilityList';

const MAP_ZOOM = 10;
// A calendar date, so no zone may shift it. Seen from 1970, it keeps its year.
const DATA_DAY = formatDay(Date.parse(airportData.dataDate), 0, 'UTC');

export function InfoTab({ airport }: { airport: Airport }): ReactElement {
  const { icao, lat, lon } = airport;
  const format = useFormat();
  const { data: facilities, isError, refetch } = useFacilities(icao);
  return (
    <>
      <RowsCard>
        {airportFacts(airport, format).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </RowsCard>
      <View style={styles.links}>
        <Button
          label="Show on map"
          icon={MapTrifoldIcon}
          onPress={() => returnToTab('/map', { lat, lon, zoom: MAP_ZOOM, airport: icao })}
          style={styles.link}
        />
        <Button
          label="Nearby"
          icon={NavigationArrowIcon}
          onPress={() => returnToTab('/nearby', { from: icao })}
          style={styles.link}
        />
      </View>
      {isError && <ReadFailedCard what="the frequencies and runways" onRetry={refetch} />}
      {facilities && (
        <>
          <FacilityList title="Frequencies" lines={facilities.frequencies.map(frequencyLine)} />
          <FacilityList
            title={airport.type === 'heliport' ? 'Helipads' : 'Runways'}
            lines={facilities.runways.map((runway) => runwayLine(runway, format))}
          />
          <Text variant="small" style={styles.credit}>
            {`Data of ${DATA_DAY} from OurAirports, kept by volunteers. Check it against the official charts before you fly.`}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexGrow: 1, minWidth: '45%' },
  credit: { paddingHorizontal: space.sm },
});
