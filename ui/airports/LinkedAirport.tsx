// Finds the airport that the route names, and stands in for its screen when there is none.
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { shownCode } from '../../core/info/shownCode';
import { useAirport } from '../../state/useAirport';
import { Page, PageScroll } from '../Page';
import { NotFound } from '../shell/NotFound';
import { ReadFailedCard } from '../StateCard';

export function LinkedAirport({
  screen: Screen,
}: {
  screen: ComponentType<{ airport: Airport }>;
}): ReactElement {
  const code = String(useLocalSearchParams().icao ?? '');
  const { data: airport, isError, refetch } = useAirport(code);
  if (airport) return <Screen key={airport.icao} airport={airport} />;
  if (airport === null) return <NotFound title={`No airport has the code ${shownCode(code)}`} />;
  return (
    <Page title={shownCode(code)} back>
      <PageScroll>{isError && <ReadFailedCard what="the airport list" onRetry={refetch} />}</PageScroll>
    </Page>
  );
}
