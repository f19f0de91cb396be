// History: an airport's last 48 hours of METARs, newest first, under a chart of ceiling and visibility.
import { FlashList } from '@shopify/flash-list';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../core/airports/types';
import { HISTORY_HOURS } from '../../core/storage/cache/history';
import { useNow } from '../../state/useNow';
import { useHistory } from '../../state/weather/useHistory';
import { space } from '../../theme';
import { LinkedAirport } from '../airports/LinkedAirport';
import { CardSlice } from '../CardSlice';
import { Page } from '../Page';
import { Section } from '../Section';
import { LoadingCard, StateCard } from '../StateCard';
import { usePageMargins } from '../usePageMargins';
import { FeedNotice } from '../weather/FeedNotice';
import { useManualRefresh } from '../weather/useManualRefresh';
import { PastReport } from './PastReport';
import { TrendCard } from './TrendCard';

function History({ airport }: { airport: Airport }): ReactElement {
  const now = useNow();
  const { reports, loading, feed } = useHistory(airport, now);
  const refresh = useManualRefresh(feed);
  const count = reports.length;
  const header = (
    <View style={styles.header}>
      <FeedNotice feed={feed} />
      {count > 0 ? (
        <>
          <Section title={`Last ${HISTORY_HOURS} hours`}>
            <TrendCard reports={reports} now={now} />
          </Section>
          <Section title={count === 1 ? '1 report' : `${count} reports`} />
        </>
      ) : loading ? (
        <LoadingCard label="Loading the history" />
      ) : (
        <StateCard
          icon={ChartLineIcon}
          title="No history stored yet"
          message={`Each METAR fetched for ${airport.icao} is kept here for ${HISTORY_HOURS} hours.`}
        />
      )}
    </View>
  );
  return (
    <Page back title="History" subtitle={`${airport.icao} · ${airport.name}`} actions={refresh.button}>
      <FlashList
        tabIndex={0}
        data={reports}
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={count}>
            <PastReport report={item} now={now} />
          </CardSlice>
        )}
        ListHeaderComponent={header}
        // Holding the first row in place would scroll the chart away when newer reports arrive.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refresh.control}
        contentContainerStyle={usePageMargins()}
      />
    </Page>
  );
}

export function HistoryScreen(): ReactElement {
  return <LinkedAirport screen={History} />;
}

const styles = StyleSheet.create({
  header: { gap: space.betweenCards, paddingBottom: space.sm },
});
