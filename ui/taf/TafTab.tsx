// The TAF tab: the forecast in each of its states, as a timeline, as raw text and period by period.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import type { Airport } from '../../core/airports/types';
import type { TafReport } from '../../core/reports/types';
import { listedPeriods } from '../../core/timeline/listedPeriods';
import { describeInterval } from '../../core/timeline/periodWords';
import { type TafStanding, tafStanding } from '../../core/timeline/tafStanding';
import { useNow } from '../../state/useNow';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import type { Feed } from '../../state/weather/useFeed';
import type { LatestReports } from '../../state/weather/useLatest';
import { Card, RowsCard } from '../Card';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { LoadingCard } from '../StateCard';
import { Text } from '../Text';
import { FeedNotice } from '../weather/FeedNotice';
import { NotLoadedCard } from '../weather/NotLoadedCard';
import { IssuedLine } from './IssuedLine';
import { NearestTaf } from './NearestTaf';
import { Period } from './Period';
import { RawTaf } from './RawTaf';
import { Timeline } from './Timeline';

const NOTICE_LOOKS: Record<TafStanding['state'], Pick<ComponentProps<typeof Notice>, 'icon' | 'tone'>> = {
  absent: { icon: CloudSlashIcon, tone: 'accent' },
  nil: { icon: CloudSlashIcon, tone: 'accent' },
  undecodable: { icon: QuestionIcon },
  cancelled: { icon: ProhibitIcon },
  expired: { icon: ClockIcon },
  notYetValid: { icon: ClockIcon, tone: 'accent' },
};

function DecodedTaf({ taf, expired, now }: { taf: TafReport; expired: boolean; now: number }): ReactElement {
  const { validFrom, validTo } = taf;
  const format = useFormat();
  const rules = useRules();
  const periods = useMemo(() => listedPeriods(taf, rules, now), [taf, rules, now]);
  return (
    <>
      <Card>
        <IssuedLine taf={taf} now={now} />
        <Text variant="strong">{`Valid ${describeInterval({ from: validFrom, to: validTo }, now, format)}`}</Text>
        <Timeline taf={taf} now={now} />
      </Card>
      <RawTaf raw={taf.raw} />
      <Section title="Periods">
        <RowsCard>
          {periods.map((listed, index) => (
            <Period key={index} listed={listed} expired={expired} now={now} />
          ))}
        </RowsCard>
      </Section>
    </>
  );
}

interface AnsweredProps {
  airport: Airport;
  taf: TafReport | null;
  feed: Feed;
}

function Answered({ airport, taf, feed }: AnsweredProps): ReactElement {
  const now = useNow();
  const standing = tafStanding(airport.icao, taf, now, useFormat());
  const expired = standing?.state === 'expired';
  return (
    <>
      {standing && (
        <Notice {...NOTICE_LOOKS[standing.state]} title={standing.title} detail={standing.detail} />
      )}
      {taf &&
        (taf.status === 'decoded' ? (
          <DecodedTaf taf={taf} expired={expired} now={now} />
        ) : (
          <RawTaf raw={taf.raw} />
        ))}
      {(taf?.status !== 'decoded' || expired) && <NearestTaf airport={airport} ownFeed={feed} />}
    </>
  );
}

export function TafTab({
  airport,
  tafs,
}: {
  airport: Airport;
  tafs: LatestReports<TafReport>;
}): ReactElement {
  const known = tafs.latest.get(airport.icao);
  return (
    <>
      <FeedNotice feed={tafs.feed} />
      {known ? (
        <Answered airport={airport} taf={known.report} feed={tafs.feed} />
      ) : tafs.feed.failure ? (
        <NotLoadedCard kind="TAF" icao={airport.icao} />
      ) : (
        <LoadingCard label="Loading the forecast" />
      )}
    </>
  );
}
