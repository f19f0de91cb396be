// The Weather tab: the current METAR in each of its states, and the ways to an alternate, Cloud View and History.
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { decodedRows } from '../../core/reports/decodedRows';
import { useFormat } from '../../state/user/useSettings';
import type { Metars } from '../../state/weather/useLatest';
import { openAirport } from '../airports/openAirport';
import { Button, ButtonRow } from '../Button';
import { RowsCard } from '../Card';
import { FactRow } from '../FactRow';
import { NeighbourWeather } from '../nearby/NeighbourWeather';
import { Section } from '../Section';
import { returnToTab } from '../shell/tabs';
import { FeedNotice } from '../weather/FeedNotice';
import { MissingMetar } from '../weather/MissingMetar';
import { RawReport } from '../weather/RawReport';
import { LeadCard } from './LeadCard';

export function WeatherTab({ airport, metars }: { airport: Airport; metars: Metars }): ReactElement {
  const { icao } = airport;
  const format = useFormat();
  const report = metars.latest.get(icao)?.report ?? null;
  const verdict = metars.verdictOf(icao);
  const unusable = verdict.gap === 'noReport' || verdict.gap === 'tooOld' || verdict.gap === 'unrated';
  return (
    <>
      <FeedNotice feed={metars.feed} />
      {report?.status === 'decoded' ? (
        <LeadCard report={report} verdict={verdict} />
      ) : (
        <MissingMetar icao={icao} report={report} verdict={verdict} />
      )}
      {(verdict.category === 'IFR' || verdict.category === 'LIFR') && (
        <Button
          label="Find an alternate"
          icon={NavigationArrowIcon}
          onPress={() => returnToTab('/nearby', { from: icao, reporting: 1 })}
        />
      )}
      {report && <RawReport title="Raw METAR" text={report.raw} />}
      {unusable && <NeighbourWeather airport={airport} ownFeed={metars.feed} />}
      <ButtonRow>
        <Button label="Cloud View" icon={CloudIcon} onPress={() => openAirport(icao, 'clouds')} />
        <Button label="History" icon={ChartLineIcon} onPress={() => openAirport(icao, 'history')} />
      </ButtonRow>
      {report?.status === 'decoded' && (
        <Section title={unusable ? `Decoded for ${icao}` : 'Decoded'}>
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
