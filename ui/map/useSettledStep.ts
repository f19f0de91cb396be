// The scrubber's step once the thumb slows, so that a quick drag does not recolour the map for each hour on the way.
import { useEffect, useState } from 'react';

const SETTLE_MS = 30;

// Not useDeferredValue: FlashList changes its state while rendering, and crashes when React abandons that render.
export function useSettledStep(step: number): number {
  const [settled, setSettled] = useState(step);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(step), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settled;
}
