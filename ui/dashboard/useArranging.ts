// Moving and removing favourites, whether by gesture, by menu or by a screen reader's actions.
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { LocatedFavourite } from '../../core/favourites/locateFavourites';
import { useShowToast } from '../../state/toast';
import { useFavouriteActions } from '../../state/user/useFavourites';
import { lightImpact } from '../haptics';

interface Placed {
  favourite: LocatedFavourite;
  position: number;
}

export interface Arranging {
  move(favourite: LocatedFavourite, to: number): Promise<boolean>;
  /** Offers to undo it, back to the same place. */
  remove(placed: Placed): Promise<void>;
}

export function useArranging(): Arranging {
  const { place, remove } = useFavouriteActions();
  const showToast = useShowToast();
  return useMemo(
    () => ({
      async move(favourite, to) {
        lightImpact();
        const saved = await place(favourite, to);
        if (saved) AccessibilityInfo.announceForAccessibility(`${favourite.icao} is now number ${to + 1}`);
        return saved;
      },
      async remove({ favourite, position }) {
        lightImpact();
        const undo = { label: 'Undo', onPress: () => void place(favourite, position) };
        if (await remove(favourite.icao)) showToast({ message: `${favourite.icao} removed`, action: undo });
      },
    }),
    [place, remove, showToast],
  );
}

export interface ArrangeAction {
  name: 'up' | 'down' | 'remove';
  label: string;
  perform(): void;
}

export function arrangeActions(placed: Placed, count: number, { move, remove }: Arranging): ArrangeAction[] {
  const { favourite, position } = placed;
  const actions: (ArrangeAction | false)[] = [
    position > 0 && { name: 'up', label: 'Move up', perform: () => void move(favourite, position - 1) },
    position < count - 1 && {
      name: 'down',
      label: 'Move down',
      perform: () => void move(favourite, position + 1),
    },
    { name: 'remove', label: 'Remove', perform: () => void remove(placed) },
  ];
  return actions.filter((action) => action !== false);
}
