// The section that borrows a neighbour's METAR or TAF, and says how the search for one stands.
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { RANGE_KM } from '../../core/nearby/area';
import type { NearestMetar } from '../../state/nearby/useNearestReporting';
import { useFormat } from '../../state/user/useSettings';
import type { Feed } from '../../state/weather/useFeed';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { LoadingCard } from '../StateCard';
import { RetryLink } from '../weather/FeedNotice';

type Kind = 'METAR' | 'TAF';

export function NoneInRange({ kind }: { kind: Kind }): ReactElement {
  const range = useFormat().distance(RANGE_KM).text;
  return (
    <Notice tone="accent" icon={CloudSlashIcon} title={`No airport within ${range} has a current ${kind}`} />
  );
}

interface NeighbourSearchProps {
  kind: Kind;
  search: Pick<NearestMetar, 'status' | 'feed' | 'retry'>;
  /** The airport's own. When that fails too, its Retry serves for both. */
  ownFeed: Feed;
  /** What was found. */
  children: ReactNode;
}

export function NeighbourSearch({ kind, search, ownFeed, children }: NeighbourSearchProps): ReactElement {
  const { status, feed, retry } = search;
  return (
    <Section title={`Nearest ${kind}`}>
      {(status === 'failed' || (feed.failure !== null && !ownFeed.failure)) && (
        <Notice icon={WarningCircleIcon} title="Could not check the airports nearby">
          {!ownFeed.failure && <RetryLink busy={feed.refreshing} onPress={retry} />}
        </Notice>
      )}
      {status === 'loading' && <LoadingCard label="Checking the airports nearby" />}
      {status === 'none' && <NoneInRange kind={kind} />}
      {children}
    </Section>
  );
}
