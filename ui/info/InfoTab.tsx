// The Info tab: where the airport is, its frequencies and its runways, all from the bundled database.
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import airportData from '../../assets/airports.json';
import type { Airport } from '../../core/airports/types';
import { airportFacts, frequencyLine, runwayLine } from '../../core/info/airportFacts';
import { formatDay } from '../../core/time/formatTime';
import { useFacilities } from '../../state/useFacilities';
import { useFormat } from '../../state/user/useSettings';
import { Button, ButtonRow } from '../Button';
import { RowsCard } from '../Card';
import { FactRow } from '../FactRow';
import { Footnote } from '../Section';
import { returnToTab } from '../shell/tabs';
import { ReadFailedCard } from '../StateCard';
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
      <ButtonRow>
        <Button
          label="Show on map"
          icon={MapTrifoldIcon}
          onPress={() => returnToTab('/map', { lat, lon, zoom: MAP_ZOOM, airport: icao })}
        />
        <Button
          label="Nearby"
          icon={NavigationArrowIcon}
          onPress={() => returnToTab('/nearby', { from: icao })}
        />
      </ButtonRow>
      {isError && <ReadFailedCard what="the frequencies and runways" onRetry={refetch} />}
      {facilities && (
        <>
          <FacilityList title="Frequencies" lines={facilities.frequencies.map(frequencyLine)} />
          <FacilityList
            title={airport.type === 'heliport' ? 'Helipads' : 'Runways'}
            lines={facilities.runways.map((runway) => runwayLine(runway, format))}
          />
          <Footnote>
            {`Data of ${DATA_DAY} from OurAirports, kept by volunteers. Check it against the official charts before you fly.`}
          </Footnote>
        </>
      )}
    </>
  );
}
