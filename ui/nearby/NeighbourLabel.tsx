// Says whose report is on show, where that airport lies, and why the report may mislead here. Tapping opens it.
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Airport, NearbyAirport } from '../../core/airports/types';
import { borrowingCaveats, heightDifference, whereabouts } from '../../core/nearby/words';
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
  /** The source has lately answered for every airport nearer than this. */
  answeredWithinKm: number;
}

export function NeighbourLabel({ neighbour, from, answeredWithinKm }: NeighbourLabelProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { airport, bearingDeg } = neighbour;
  const caveats = borrowingCaveats(neighbour, answeredWithinKm, from);
  return (
    <>
      <Touchable testID="neighbour" onPress={() => openAirport(airport.icao)} style={styles.label}>
        <BearingArrow bearingDeg={bearingDeg} />
        <View style={styles.words}>
          <Text variant="control">{`${airport.icao} · ${airport.name}`}</Text>
          <Text variant="small">{whereabouts(neighbour, format)}</Text>
          {from && <Text variant="small">{heightDifference(from, airport, format)}</Text>}
        </View>
        <Icon glyph={CaretRightIcon} size={14} weight="bold" />
      </Touchable>
      {caveats !== '' && (
        <Text variant="control" tone="caution">
          {caveats}
        </Text>
      )}
    </>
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
