// Nearby: finds the centre, which is the device or the airport that the route names, and lists what is around it.
import { router, useLocalSearchParams } from 'expo-router';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { type ReactElement, useState } from 'react';
import { shownCode } from '../../core/info/shownCode';
import { useDeviceLocation } from '../../state/location/useDeviceLocation';
import { useAirport } from '../../state/useAirport';
import { Button } from '../Button';
import { ReadFailedCard, StateCard } from '../StateCard';
import { AirportChooser } from './AirportChooser';
import { LocationCard } from './LocationCard';
import { type CentreChoice, NearbyPage } from './NearbyPage';
import { NearbyResults } from './NearbyResults';

function AroundDevice({ choice }: { choice: CentreChoice }): ReactElement {
  const location = useDeviceLocation({ ask: true });
  if (location.position) {
    return <NearbyResults choice={choice} centre={location.position} onRefresh={location.locate} />;
  }
  return (
    <NearbyPage choice={choice}>
      <LocationCard location={location} onChooseAirport={choice.chooseAirport} />
    </NearbyPage>
  );
}

function AroundAirport({ code, choice }: { code: string; choice: CentreChoice }): ReactElement {
  const { data: airport, isError, refetch } = useAirport(code);
  if (airport) {
    const { icao, name } = airport;
    return <NearbyResults key={icao} choice={{ ...choice, code: icao, name }} centre={airport} />;
  }
  return (
    <NearbyPage choice={choice}>
      {isError && <ReadFailedCard what="the airport list" onRetry={refetch} />}
      {airport === null && (
        <StateCard
          icon={QuestionIcon}
          title={`No airport has the code ${choice.code}`}
          message="Look for it by its name or its town."
        >
          <Button kind="primary" label="Choose an airport" onPress={choice.chooseAirport} />
        </StateCard>
      )}
    </NearbyPage>
  );
}

export function NearbyScreen(): ReactElement {
  const code = String(useLocalSearchParams().from ?? '').trim();
  const [choosing, setChoosing] = useState(false);
  const choice: CentreChoice = {
    code: shownCode(code) || null,
    chooseAirport: () => setChoosing(true),
    chooseDevice: () => router.setParams({ from: undefined, reporting: undefined }),
  };
  return (
    <>
      {code ? <AroundAirport code={code} choice={choice} /> : <AroundDevice choice={choice} />}
      <AirportChooser
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChoose={(icao) => {
          setChoosing(false);
          router.setParams({ from: icao });
        }}
      />
    </>
  );
}
