// An airport in a list: its lines of words, and room for a mark and a star. Tapping it opens the airport.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Touchable } from '../Touchable';
import { openAirport } from './openAirport';

interface AirportRowProps {
  icao: string;
  /** The lines of words, of which the first is a BadgeLine. */
  children: ReactNode;
  before?: ReactNode;
  /** A control of its own, outside the row's touch area. */
  after?: ReactNode;
}

export function AirportRow({ icao, children, before, after }: AirportRowProps): ReactElement {
  return (
    <View testID={`airport-${icao}`} style={styles.row}>
      <Touchable
        feedback="tint"
        onPress={() => openAirport(icao)}
        style={[styles.main, after ? styles.beforeControl : null]}
      >
        {before}
        <View style={styles.words}>{children}</View>
      </Touchable>
      {after ? <View style={styles.control}>{after}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeControl: { paddingRight: 0 },
  words: { flex: 1, gap: 2 },
  control: { alignSelf: 'flex-start', paddingTop: 1, paddingRight: space.xs },
});
