// One NOTAM: its number, its text and when it holds.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPastEnd, type NotamStatus } from '../../core/notams/status';
import type { Notam } from '../../core/notams/types';
import type { Format } from '../../core/units/format';
import { space } from '../../theme';
import { Card, Divider } from '../Card';
import { Tag, TagRow } from '../Tag';
import { Text } from '../Text';

export const STATUS_NAMES: Record<NotamStatus, string> = {
  active: 'Active',
  upcoming: 'Upcoming',
  expired: 'Expired',
};

interface NotamCardProps {
  notam: Notam;
  status: NotamStatus;
  /** Marks it as the user's, in a list that also has the source's. */
  pasted: boolean;
  format: Format;
  now: number;
}

function Moment({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.moment}>
      <Text variant="label">{label}</Text>
      <Text variant="control">{value}</Text>
    </View>
  );
}

export const NotamCard = memo(function NotamCard({
  notam,
  status,
  pasted,
  format,
  now,
}: NotamCardProps): ReactElement {
  const { number, validFrom, validTo, permanent, estimatedEnd, text } = notam;
  const dated = (time: number): string =>
    `${format.day(time, now)} ${format.clock(time)} ${format.zone(time)}`;
  return (
    <Card testID={`notam-${number}`}>
      <TagRow>
        <Text variant="figure" role="heading" aria-level={3} style={styles.number}>
          {number}
        </Text>
        {pasted && <Tag label="Pasted" />}
        {permanent && <Tag label="Permanent" />}
        <Tag label={STATUS_NAMES[status]} tone={status === 'active' ? 'accent' : 'muted'} />
      </TagRow>
      <Text variant="raw" tone={status === 'expired' ? 'muted' : 'body'} selectable>
        {text}
      </Text>
      <Divider />
      <View style={styles.period}>
        <Moment label="Valid from" value={dated(validFrom)} />
        {!permanent && (
          <Moment
            label={estimatedEnd ? 'Valid to (estimated)' : 'Valid to'}
            value={validTo === null ? 'Not stated' : dated(validTo)}
          />
        )}
      </View>
      {estimatedEnd && isPastEnd(notam, now) && (
        <Text variant="small" tone="caution">
          The estimate has passed. It holds until cancelled or replaced.
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  number: { flexGrow: 1 },
  period: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  moment: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },
});
