// The frame of Nearby in every state, with the switch between the device and an airport.
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../IconButton';
import { Page, PageScroll } from '../Page';
import { Pills } from '../Pills';
import type { useManualRefresh } from '../weather/useManualRefresh';

export interface CentreChoice {
  /** The code of the airport at the centre, or null for the device. */
  code: string | null;
  name?: string;
  chooseAirport(): void;
  chooseDevice(): void;
}

interface NearbyPageProps {
  choice: CentreChoice;
  refresh?: ReturnType<typeof useManualRefresh>;
  children: ReactNode;
}

export function NearbyPage({ choice, refresh, children }: NearbyPageProps): ReactElement {
  const { code, name, chooseAirport, chooseDevice } = choice;
  return (
    <Page
      title="Nearby"
      subtitle={name}
      actions={
        <>
          {code !== null && (
            <IconButton icon={MagnifyingGlassIcon} label="Change airport" onPress={chooseAirport} />
          )}
          {refresh?.button}
        </>
      }
    >
      <PageScroll refreshControl={refresh?.control}>
        <Pills
          label="Centre"
          options={[
            { value: 'device', label: 'Near me' },
            { value: 'airport', label: `Near ${code ?? 'an airport'}` },
          ]}
          value={code === null ? 'device' : 'airport'}
          onChange={(centre) => (centre === 'device' ? chooseDevice() : chooseAirport())}
        />
        {children}
      </PageScroll>
    </Page>
  );
}
