// Cloud View: the current METAR's layers from the side, and in words.
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { type ReactElement, useMemo } from 'react';
import type { Airport } from '../../core/airports/types';
import type { Verdict } from '../../core/category/verdict';
import { describeCover } from '../../core/clouds/skyWords';
import { describeLayer } from '../../core/reports/cloudWords';
import type { CloudLayer, MetarReport } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import { useMetars } from '../../state/weather/useLatest';
import { LinkedAirport } from '../airports/LinkedAirport';
import { RowsCard } from '../Card';
import { Page, PageScroll } from '../Page';
import { Row } from '../Row';
import { Section } from '../Section';
import { LoadingCard, StateCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { RawReport } from '../weather/RawReport';
import { useManualRefresh } from '../weather/useManualRefresh';
import { SkyCard } from './SkyCard';

/** Highest first, as they are drawn. */
function Layers({ layers }: { layers: CloudLayer[] }): ReactElement {
  const format = useFormat();
  const rows = layers.map((layer, index) => (
    <Row key={index} label={describeLayer(layer, format)} hint={describeCover(layer)} />
  ));
  return (
    <Section title="Layers">
      <RowsCard>{rows.reverse()}</RowsCard>
    </Section>
  );
}

function CurrentSky({ report, verdict }: { report: MetarReport | null; verdict: Verdict }): ReactElement {
  if (report?.status === 'decoded') return <SkyCard report={report} verdict={verdict} />;
  switch (verdict.gap) {
    case 'loading':
      return <LoadingCard label="Loading the sky" />;
    case 'notLoaded':
      return (
        <StateCard
          icon={CloudSlashIcon}
          title="Weather not loaded"
          message="No METAR is stored for this airport yet. Retry when you have a connection."
        />
      );
    case 'noReport':
      return (
        <StateCard
          icon={CloudSlashIcon}
          title="No report"
          message="This airport has no current METAR, so there is no sky to draw."
        />
      );
    default:
      return (
        <StateCard
          icon={QuestionIcon}
          title="Could not decode"
          message="There is no sky to draw. The report is shown below as it was issued."
        />
      );
  }
}

function Clouds({ airport }: { airport: Airport }): ReactElement {
  const { icao, name } = airport;
  const { latest, feed, verdictOf } = useMetars(useMemo(() => [airport], [airport]));
  const refresh = useManualRefresh(feed);
  const report = latest.get(icao)?.report ?? null;
  return (
    <Page back title="Cloud View" subtitle={`${icao} · ${name}`} actions={refresh.button}>
      <PageScroll refreshControl={refresh.control}>
        <FeedNotice feed={feed} />
        <CurrentSky report={report} verdict={verdictOf(icao)} />
        {report && report.layers.length > 0 && <Layers layers={report.layers} />}
        {report && <RawReport title="Raw METAR" text={report.raw} />}
      </PageScroll>
    </Page>
  );
}

export function CloudsScreen(): ReactElement {
  return <LinkedAirport screen={Clouds} />;
}
