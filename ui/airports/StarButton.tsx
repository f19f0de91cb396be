// Adds an airport to the favourites, or takes it out.
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import type { Airport } from '../../core/airports/types';
import { useFavouriteActions, useIsFavourite } from '../../state/user/useFavourites';
import { radius, size, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function StarButton({ airport, onPage }: { airport: Airport; onPage?: boolean }): ReactElement {
  const styles = useStyles();
  const starred = useIsFavourite(airport.icao);
  const { add, remove } = useFavouriteActions();
  return (
    <Touchable
      aria-label={starred ? `Remove ${airport.icao} from favourites` : `Add ${airport.icao} to favourites`}
      onPress={() => {
        selectionTick();
        void (starred ? remove(airport.icao) : add(airport));
      }}
      style={[styles.button, onPage && styles.onPage]}
    >
      <Icon
        glyph={StarIcon}
        size={22}
        tone={starred ? 'star' : 'muted'}
        weight={starred ? 'fill' : 'regular'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  onPage: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
