// NOTAMs in force, then those to come, then on request the expired.
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupNotams, mergeNotams, type NotamStatus } from '../../core/notams/status';
import type { Notam } from '../../core/notams/types';
import { useNow } from '../../state/useNow';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Button } from '../Button';
import { RowsCard } from '../Card';
import { Notice } from '../Notice';
import { SwitchRow } from '../Row';
import { Section } from '../Section';
import { NotamCard, STATUS_NAMES } from './NotamCard';

/** The tab lies in Detail's scroll view, where a list cannot recycle its rows. So a long one comes in steps. */
const CARDS_PER_STEP = 100;
const CARDS_AT_ONCE = 5;

interface GroupProps {
  status: NotamStatus;
  notams: Notam[];
  markedAsPasted: ReadonlySet<Notam>;
  now: number;
}

function Group({ status, notams, markedAsPasted, now }: GroupProps): ReactElement {
  const format = useFormat();
  const [wanted, setWanted] = useState(CARDS_PER_STEP);
  // A screenful shows at once, and React draws the rest without holding up touches.
  const drawn = useDeferredValue(wanted, CARDS_AT_ONCE);
  return (
    <Section title={`${STATUS_NAMES[status]} · ${notams.length}`}>
      <View style={styles.cards}>
        {notams.slice(0, drawn).map((notam) => (
          <NotamCard
            key={notam.id}
            notam={notam}
            status={status}
            pasted={markedAsPasted.has(notam)}
            format={format}
            now={now}
          />
        ))}
        {notams.length > wanted && (
          <Button
            label={`Show more (${notams.length - wanted} ${status} left)`}
            onPress={() => setWanted(wanted + CARDS_PER_STEP)}
          />
        )}
      </View>
    </Section>
  );
}

export function NotamList({
  fromSource,
  pasted,
}: Record<'fromSource' | 'pasted', readonly Notam[]>): ReactElement {
  const now = useNow();
  const [showExpired, setShowExpired] = useState(false);
  const groups = useMemo(() => groupNotams(mergeNotams(fromSource, pasted), now), [fromSource, pasted, now]);
  const markedAsPasted = new Set(fromSource.length > 0 ? pasted : []);
  const group = (status: NotamStatus): ReactElement | false =>
    groups[status].length > 0 && (
      <Group status={status} notams={groups[status]} markedAsPasted={markedAsPasted} now={now} />
    );
  return (
    <>
      {group('active') || (
        <Notice
          icon={WarningIcon}
          title="Nothing in this list is active now"
          detail="Other NOTAMs may be in force. Check a current briefing."
        />
      )}
      {group('upcoming')}
      <RowsCard>
        <SwitchRow
          label="Show expired"
          hint={`${groups.expired.length} in this list`}
          on={showExpired}
          onChange={setShowExpired}
        />
      </RowsCard>
      {showExpired && group('expired')}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.betweenCards } });
