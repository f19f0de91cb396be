// When the list was pasted and what was left out of it, with the ways to replace and clear it.
import { compact } from 'es-toolkit';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paste } from '../../core/notams/paste';
import { countNotams, describeElsewhere, nameSome } from '../../core/notams/pasteWords';
import { formatAge } from '../../core/time/formatTime';
import { useNow } from '../../state/useNow';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { ButtonRow } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface PasteCardProps {
  icao: string;
  paste: Paste;
  /** Buttons. */
  children: ReactNode;
}

export function PasteCard({
  icao,
  paste: { pastedAt, notams, leftOut },
  children,
}: PasteCardProps): ReactElement {
  const format = useFormat();
  const now = useNow();
  return (
    <Card>
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="strong">{`Pasted ${format.time(pastedAt, now)} · ${formatAge(pastedAt, now)}`}</Text>
        <Text variant="secondary" tone="body">
          {compact([`${countNotams(notams.length)} read for ${icao}.`, describeElsewhere(leftOut)]).join(' ')}
        </Text>
        <Text variant="small">A paste does not update, and is not a full briefing.</Text>
      </View>
      {leftOut.unreadable.length > 0 && (
        <Notice
          icon={WarningIcon}
          title={`${leftOut.unreadable.length} could not be read`}
          detail={`Check in your briefing: ${nameSome(leftOut.unreadable)}`}
        />
      )}
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
