// One departure or arrival: its time, the other airport, the flight number and its status.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../core/airports/types';
import { isDisrupted } from '../../core/flights/board';
import type { FlightMovement } from '../../core/flights/types';
import type { Format } from '../../core/units/format';
import { space } from '../../theme';
import { Tag } from '../Tag';
import { Text } from '../Text';

interface FlightRowProps {
  movement: FlightMovement;
  other: Airport | undefined;
  format: Format;
  now: number;
}

export function FlightRow({ movement, other, format, now }: FlightRowProps): ReactElement {
  const { direction, scheduled, flightNo, otherIcao, status } = movement;
  const place = other ? `${other.city ?? other.name} (${otherIcao})` : otherIcao;
  return (
    <View accessible testID={`flight-${flightNo}`} style={styles.row}>
      <View style={styles.line}>
        <Text variant="figure">{format.time(scheduled, now)}</Text>
        {status !== '' && <Tag label={status} tone={isDisrupted(movement) ? 'caution' : 'muted'} />}
      </View>
      <Text variant="secondary">
        <Text variant="control">{flightNo}</Text>
        {` ${direction === 'departure' ? 'to' : 'from'} ${place}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
