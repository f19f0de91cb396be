// Airport Detail's NOTAM tab: what the source lists and what the user pasted. Empty never means "none in force".
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { type ReactElement, useState } from 'react';
import type { Airport } from '../../core/airports/types';
import type { Notam } from '../../core/notams/types';
import type { Listing } from '../../core/storage/cache/listings';
import { usePaste } from '../../state/notams/usePaste';
import { useListing } from '../../state/weather/useListing';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { LoadingCard, ReadFailedCard, StateCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { NotamList } from './NotamList';
import { PasteCard } from './PasteCard';
import { PasteSheet } from './PasteSheet';

const NONE: readonly Notam[] = [];

function whyEmpty(listing: Listing<Notam> | null): string {
  if (!listing) return 'NOTAMs could not be loaded';
  return listing.items ? 'The source sent an empty list' : 'This source has no NOTAMs';
}

export function NotamTab({ airport }: { airport: Airport }): ReactElement {
  const { icao } = airport;
  const { listing, feed } = useListing('notams', airport);
  const { stored, replace, clear } = usePaste(airport);
  const [pasting, setPasting] = useState(false);
  const openSheet = (): void => setPasting(true);
  const paste = stored.data;
  const fromSource = listing?.items ?? NONE;

  function list(): ReactElement {
    if (paste || fromSource.length > 0)
      return <NotamList key={paste?.pastedAt} fromSource={fromSource} pasted={paste?.notams ?? NONE} />;
    if (stored.isPending || (!listing && !feed.failure)) return <LoadingCard label="Loading NOTAMs" />;
    return (
      <StateCard
        icon={ClipboardTextIcon}
        title={whyEmpty(listing)}
        message={`NOTAMs may still be in force at ${icao}: this list is not a full briefing. Paste them from your official briefing to keep them here.`}
      >
        <Button kind="primary" label="Paste NOTAMs" onPress={openSheet} />
      </StateCard>
    );
  }

  return (
    <>
      {/* Where the source has no NOTAMs, the banner's time would be taken for the paste's. */}
      {listing?.items !== null && <FeedNotice feed={feed} />}
      {stored.isError && <ReadFailedCard what="your pasted NOTAMs" onRetry={stored.refetch} />}
      {paste && (
        <PasteCard icao={icao} paste={paste}>
          <Button icon={ClipboardTextIcon} label="Paste NOTAMs" onPress={openSheet} />
          <Button kind="danger" label="Clear" aria-label="Clear pasted NOTAMs" onPress={clear} />
        </PasteCard>
      )}
      {!paste && fromSource.length > 0 && (
        <Notice icon={InfoIcon} tone="accent" title="Not a full briefing">
          <Button kind="link" label="Paste" aria-label="Paste NOTAMs" onPress={openSheet} />
        </Notice>
      )}
      {list()}
      <PasteSheet
        key={icao}
        icao={icao}
        visible={pasting}
        replacing={Boolean(paste)}
        onSubmit={replace}
        onClose={() => setPasting(false)}
      />
    </>
  );
}
