// Airport Detail: the header, and the tabs under it.
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortPlace } from '../../core/airports/place';
import { type Airport, AIRPORT_TYPE_NAMES } from '../../core/airports/types';
import type { Verdict } from '../../core/category/verdict';
import { useNoteOpened } from '../../state/search/useRecentAirports';
import { useFormat } from '../../state/user/useSettings';
import { useMetars, useTafs } from '../../state/weather/useLatest';
import { space } from '../../theme';
import { LinkedAirport } from '../airports/LinkedAirport';
import { StarButton } from '../airports/StarButton';
import { FlightsTab } from '../flights/FlightsTab';
import { InfoTab } from '../info/InfoTab';
import { NotamTab } from '../notams/NotamTab';
import { Page, PageScroll } from '../Page';
import { Pills } from '../Pills';
import { TafTab } from '../taf/TafTab';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { useManualRefresh } from '../weather/useManualRefresh';
import { WeatherTab } from './WeatherTab';

const TAB_NAMES = ['Weather', 'TAF', 'NOTAM', 'Info', 'Flights'] as const;
const TAB_OPTIONS = TAB_NAMES.map((name) => ({ value: name, label: name }));

function Identity({ airport, verdict }: { airport: Airport; verdict: Verdict }): ReactElement {
  const format = useFormat();
  const elevation = airport.elevationFt === null ? 'unknown' : format.height(airport.elevationFt).text;
  return (
    <View style={styles.identity}>
      <Text variant="headline" maxFontSizeMultiplier={1.4}>
        {airport.name}
      </Text>
      <View style={styles.standing}>
        <View accessible style={styles.facts}>
          {[`${AIRPORT_TYPE_NAMES[airport.type]} · `, `Elevation ${elevation}`].map((fact) => (
            <Text key={fact} variant="secondary" maxFontSizeMultiplier={1.4}>
              {fact}
            </Text>
          ))}
        </View>
        <CategoryBadge verdict={verdict} testID="detail-category" />
      </View>
    </View>
  );
}

function Detail({ airport }: { airport: Airport }): ReactElement {
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('Weather');
  const sites = useMemo(() => [airport], [airport]);
  const metars = useMetars(sites);
  // Fetched with the METAR, so that an airport once opened has its forecast offline too.
  const tafs = useTafs(sites);
  useNoteOpened(airport.icao);
  const refresh = useManualRefresh(metars.feed);
  // The town and its state or country, as the header has no room for all three.
  const place = shortPlace(airport).split(', ', 2).join(', ');
  return (
    <Page
      back
      title={airport.icao}
      subtitle={compact([airport.iata, place]).join(' · ')}
      actions={
        <>
          {refresh.button}
          <StarButton airport={airport} onPage />
        </>
      }
    >
      <PageScroll refreshControl={refresh.control}>
        <Identity airport={airport} verdict={metars.verdictOf(airport.icao)} />
        <Pills role="tab" label="Airport details" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        {tab === 'Weather' && <WeatherTab airport={airport} metars={metars} />}
        {tab === 'TAF' && <TafTab airport={airport} tafs={tafs} />}
        {tab === 'NOTAM' && <NotamTab airport={airport} />}
        {tab === 'Info' && <InfoTab airport={airport} />}
        {tab === 'Flights' && <FlightsTab airport={airport} />}
      </PageScroll>
    </Page>
  );
}

export function DetailScreen(): ReactElement {
  return <LinkedAirport screen={Detail} />;
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: space.xs },
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Each wraps whole, so that no unit is left alone on a line.
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
