// The offline banner and the retry message. Nothing while all is well.
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import type { RefreshFailure } from '../../core/refresh/refresher';
import { useNow } from '../../state/useNow';
import { useFormat } from '../../state/user/useSettings';
import type { Feed } from '../../state/weather/useFeed';
import { Button } from '../Button';
import { Notice } from '../Notice';

const REASONS: Record<RefreshFailure, string> = {
  unreachable: 'Could not reach the weather service.',
  refused: 'The weather service is not available.',
  timeout: 'The weather service took too long to answer.',
  garbled: 'The answer could not be read. This network may need a sign-in.',
  storage: 'The answer could not be stored. Check that the device has free storage.',
};

export function RetryLink({ busy, onPress }: { busy: boolean; onPress(): unknown }): ReactElement {
  return <Button kind="link" label={busy ? 'Trying…' : 'Retry'} aria-busy={busy} onPress={onPress} />;
}

export function FeedNotice({ feed }: { feed: Feed }): ReactElement | null {
  const { offline, failure, dataFrom, refreshing, refreshNow } = feed;
  const format = useFormat();
  const now = useNow();
  if (!offline && !failure) return null;
  const banner =
    dataFrom === null ? 'Offline – no data stored' : `Offline – data from ${format.time(dataFrom, now)}`;
  return (
    <Notice
      icon={offline ? WifiSlashIcon : WarningCircleIcon}
      title={offline ? banner : 'Could not update'}
      detail={failure ? REASONS[failure] : undefined}
    >
      {failure && <RetryLink busy={refreshing} onPress={refreshNow} />}
    </Notice>
  );
}
