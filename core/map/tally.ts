// Says how many airports match a filter, and never lets missing weather read as good weather.
import { formatNumber } from '../units/quantities';

/** How far the weather of a view or a route can be relied on. */
export type Coverage = 'complete' | 'loading' | 'failed';

export interface Tally {
  shown: number;
  matches: number;
  /** Airports in view whose weather is known. Null when the filter does not look at the weather. */
  rated: number | null;
  /** Airports that join at a closer zoom are not counted. */
  byZoom: boolean;
}

export interface Statement {
  text: string;
  /** There may be more than is shown, or worse. */
  caution: boolean;
}

export const counted = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export function describeTally(
  { shown, matches, rated, byZoom }: Tally,
  coverage: Coverage,
  noun: 'report' | 'forecast',
): Statement {
  const share = `${formatNumber(shown)} of ${formatNumber(matches)} shown${byZoom ? ' at this zoom' : ''}`;
  if (rated === null) return { text: matches > 0 ? share : 'None in view', caution: false };
  if (coverage === 'failed')
    return {
      text: matches > 0 ? `${share}, and there may be more` : 'Unknown: weather not loaded',
      caution: true,
    };
  if (coverage === 'loading')
    return { text: matches > 0 ? `${share}…` : 'Checking the weather…', caution: false };
  if (matches > 0) return { text: share, caution: false };
  return rated > 0
    ? { text: `None among ${counted(rated, noun)}`, caution: false }
    : { text: `Unknown: no ${noun}s in view`, caution: true };
}
