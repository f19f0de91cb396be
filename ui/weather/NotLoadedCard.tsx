// Stands in for a report that could not be fetched and was never stored.
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { StateCard } from '../StateCard';

const TITLES = { METAR: 'Weather not loaded', TAF: 'Forecast not loaded' };

export function NotLoadedCard({ kind, icao }: { kind: keyof typeof TITLES; icao: string }): ReactElement {
  return (
    <StateCard
      icon={WifiSlashIcon}
      title={TITLES[kind]}
      message={`No ${kind} is stored for ${icao} yet. Its Info tab works without a connection.`}
    />
  );
}
