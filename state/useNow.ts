// The app's clock, to the minute, so that ages and freshness move on while a screen is open.
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '../core/time/durations';
import { useRuntime } from './runtime';

const LOOK_EVERY_MS = 10 * SECOND_MS;

function subscribe(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stopFollowingFocus = focusManager.subscribe(look);
  return () => {
    clearInterval(timer);
    stopFollowingFocus();
  };
}

/** Each caller holds a timer, so a list takes it once and passes it to its rows. */
export function useNow(): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
