// A phone stops a list from scrolling the moment that it is told to, as when a held card lifts. A browser decides when
// the finger lands, unless each move is cancelled.
export function honourScrollLocks(): void {
  const isLocked = (target: EventTarget): boolean =>
    target instanceof Element && getComputedStyle(target).touchAction === 'none';
  document.addEventListener(
    'touchmove',
    (event) => event.cancelable && event.composedPath().some(isLocked) && event.preventDefault(),
    { passive: false },
  );
}
