// The Weather tab: the current METAR in each of its states, and the way to Cloud View and History.
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../core/airports/types';
import type { Verdict } from '../../core/category/verdict';
import { decodedRows } from '../../core/reports/decodedRows';
import type { MetarReport } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import type { Metars } from '../../state/weather/useLatest';
import { space } from '../../theme';
import { openAirport } from '../airports/openAirport';
import { Button } from '../Button';
import { Card, RowsCard } from '../Card';
import { FactRow } from '../FactRow';
import { NeighbourWeather } from '../nearby/NeighbourWeather';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { LoadingCard, StateCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { ObservedLine } from '../weather/ObservedLine';
import { RawReport } from '../weather/RawReport';
import { LeadCard } from './LeadCard';

function Summary({
  icao,
  report,
  verdict,
}: {
  icao: string;
  report: MetarReport | null;
  verdict: Verdict;
}): ReactElement {
  if (verdict.gap === 'loading') return <LoadingCard label="Loading the weather" />;
  if (verdict.gap === 'notLoaded') {
    return (
      <StateCard
        icon={CloudSlashIcon}
        title="Weather not loaded"
        message={`Nothing is stored for ${icao} yet. The Info tab works without a connection.`}
      />
    );
  }
  if (!report || report.status === 'nil') {
    return (
      <Notice
        tone="accent"
        icon={CloudSlashIcon}
        title="No report"
        detail={`${icao} has no current METAR.`}
      />
    );
  }
  if (report.status === 'decoded') return <LeadCard report={report} verdict={verdict} />;
  return (
    <Card>
      <ObservedLine report={report} />
      <Notice
        icon={QuestionIcon}
        title="Could not decode"
        detail="The report is shown below as it was issued."
      />
    </Card>
  );
}

export function WeatherTab({ airport, metars }: { airport: Airport; metars: Metars }): ReactElement {
  const { icao } = airport;
  const format = useFormat();
  const report = metars.latest.get(icao)?.report ?? null;
  const verdict = metars.verdictOf(icao);
  return (
    <>
      <FeedNotice feed={metars.feed} />
      <Summary icao={icao} report={report} verdict={verdict} />
      {(verdict.gap === 'noReport' || verdict.gap === 'tooOld') && <NeighbourWeather airport={airport} />}
      {report && <RawReport title="Raw METAR" text={report.raw} />}
      <View style={styles.links}>
        <Button
          label="Cloud View"
          icon={CloudIcon}
          onPress={() => openAirport(icao, 'clouds')}
          style={styles.link}
        />
        <Button
          label="History"
          icon={ChartLineIcon}
          onPress={() => openAirport(icao, 'history')}
          style={styles.link}
        />
      </View>
      {report?.status === 'decoded' && (
        <Section title="Decoded">
          <RowsCard>
            {decodedRows(report, format).map(({ label, lines }) => (
              <FactRow key={label} label={label} value={lines.join('\n')} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexGrow: 1, minWidth: '45%' },
});
