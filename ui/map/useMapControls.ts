// What the user has set on the map. Android's back button undoes it from the top down before it leaves the screen.
import { useFocusEffect } from 'expo-router';
import { useCallback, useReducer } from 'react';
import { BackHandler, Platform } from 'react-native';
import { type Controls, NO_CONTROLS, stepBack } from '../../core/map/controls';

export type ChangeControls = (change: Partial<Controls>) => void;

/** `restingPanel` shows whenever the user has opened none. */
export function useMapControls(restingPanel: Controls['panel']): [Controls, ChangeControls] {
  const [controls, change] = useReducer(
    (held: Controls, next: Partial<Controls>) => ({ ...held, ...next }),
    NO_CONTROLS,
  );
  useFocusEffect(
    useCallback(() => {
      const back = stepBack(controls);
      if (Platform.OS !== 'android' || !back) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        change(back);
        return true;
      });
      return () => subscription.remove();
    }, [controls]),
  );
  return [{ ...controls, panel: controls.panel ?? restingPanel }, change];
}
