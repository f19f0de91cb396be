// Cloud View: the current METAR's layers from the side, and in words.
import { type ReactElement, useMemo } from 'react';
import type { Airport } from '../../core/airports/types';
import { describeCover } from '../../core/clouds/skyWords';
import { describeLayer } from '../../core/reports/cloudWords';
import type { CloudLayer } from '../../core/reports/types';
import { useFormat } from '../../state/user/useSettings';
import { useMetars } from '../../state/weather/useLatest';
import { LinkedAirport } from '../airports/LinkedAirport';
import { RowsCard } from '../Card';
import { NeighbourWeather } from '../nearby/NeighbourWeather';
import { Page, PageScroll } from '../Page';
import { Row } from '../Row';
import { Section } from '../Section';
import { FeedNotice } from '../weather/FeedNotice';
import { MissingMetar } from '../weather/MissingMetar';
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

function Clouds({ airport }: { airport: Airport }): ReactElement {
  const { icao, name } = airport;
  const { latest, feed, verdictOf } = useMetars(useMemo(() => [airport], [airport]));
  const refresh = useManualRefresh(feed);
  const report = latest.get(icao)?.report ?? null;
  const verdict = verdictOf(icao);
  return (
    <Page back title="Cloud View" subtitle={`${icao} · ${name}`} actions={refresh.button}>
      <PageScroll refreshControl={refresh.control}>
        <FeedNotice feed={feed} />
        {report?.status === 'decoded' ? (
          <SkyCard report={report} verdict={verdict} />
        ) : (
          <MissingMetar icao={icao} report={report} verdict={verdict} />
        )}
        {report && report.layers.length > 0 && <Layers layers={report.layers} />}
        {report && <RawReport title="Raw METAR" text={report.raw} />}
        {verdict.gap === 'noReport' && <NeighbourWeather airport={airport} ownFeed={feed} />}
      </PageScroll>
    </Page>
  );
}

export function CloudsScreen(): ReactElement {
  return <LinkedAirport screen={Clouds} />;
}
