import { expect, test } from 'vitest';
import { describeFilter, NO_FILTER } from '../../../core/map/filter';
import { describeTally } from '../../../core/map/tally';
import { ONLY_POOR } from './builders';

const some = { shown: 310, matches: 1427, rated: 4000 };
const none = { shown: 0, matches: 0, rated: 52 };

test.each([
  [some, 'complete', '310 of 1,427 shown', false],
  [{ ...some, byZoom: true }, 'complete', '310 of 1,427 shown at this zoom', false],
  [some, 'failed', '310 of 1,427 shown, and there may be more', true],
  [none, 'complete', 'None among 52 reports', false],
  [none, 'loading', 'Checking the weather…', false],
  [none, 'failed', 'Unknown: weather not loaded', true],
  [{ ...none, rated: 0 }, 'complete', 'Unknown: no reports in view', true],
  [{ ...none, rated: null }, 'failed', 'None in view', false],
])('a tally of %j with %s weather reads "%s"', (tally, coverage, text, caution) => {
  expect(describeTally(tally, coverage, 'report')).toEqual({ text, caution });
});

test.each([
  [ONLY_POOR, 'IFR/LIFR'],
  [{ ...NO_FILTER, onlyHazards: true, types: ['heliport'] }, 'Hazards · Heliport'],
  [{ ...NO_FILTER, categories: [], types: [] }, 'No categories · No airport types'],
])('filter %# names itself', (filter, name) => {
  expect(describeFilter(filter)).toBe(name);
});
