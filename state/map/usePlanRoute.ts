// Plans the route that the user typed.
import { useCallback } from 'react';
import { planRoute, type Route } from '../../core/route/planRoute';
import type { Refusal } from '../../core/route/readCodes';
import { useRuntime } from '../runtime';

const UNREADABLE: Refusal = {
  problem: 'Could not open the airport list. Check that the device has free storage.',
};

export function usePlanRoute(): (text: string) => Promise<Route | Refusal> {
  const { airports } = useRuntime();
  return useCallback((text) => planRoute(airports, text).catch(() => UNREADABLE), [airports]);
}
