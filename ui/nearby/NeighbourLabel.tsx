// Says whose report is on show: the airport's code and name, where it lies, and how much higher. Tapping opens it.
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Airport, NearbyAirport } from '../../core/airports/types';
import { heightDifference, whereabouts } from '../../core/nearby/words';
import { useFormat } from '../../state/user/useSettings';
import { radius, space, themedStyles } from '../../theme';
import { openAirport } from '../airports/openAirport';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BearingArrow } from './BearingArrow';

interface NeighbourLabelProps {
  neighbour: NearbyAirport;
  /** The airport to compare heights with. */
  from?: Airport;
}

export function NeighbourLabel({ neighbour, from }: NeighbourLabelProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { airport, bearingDeg } = neighbour;
  return (
    <Touchable testID="neighbour" onPress={() => openAirport(airport.icao)} style={styles.label}>
      <BearingArrow bearingDeg={bearingDeg} />
      <View style={styles.words}>
        <Text variant="control">{`${airport.icao} · ${airport.name}`}</Text>
        <Text variant="small">{whereabouts(neighbour, format)}</Text>
        {from && <Text variant="small">{heightDifference(from, airport, format)}</Text>}
      </View>
      <Icon glyph={CaretRightIcon} size={14} weight="bold" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.notice,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
