import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import {
  describeChange,
  describeInterval,
  describeTimeline,
  periodRows,
} from '../../../core/timeline/periodWords';
import { rawLines } from '../../../core/timeline/rawLines';
import { tafStanding } from '../../../core/timeline/tafStanding';
import { tafTimeline } from '../../../core/timeline/tafTimeline';
import { createFormat } from '../../../core/units/format';
import { march, taf } from '../reports/builders';

const format = createFormat(DEFAULT_SETTINGS);
const NOW = march(15, 13);

afterEach(() => vi.unstubAllEnvs());

describe('a period', () => {
  const rows = (groups) =>
    periodRows(taf(groups).periods.at(-1)!, format).map(({ label, lines, inherited }) => [
      label,
      lines.join(),
      inherited,
    ]);

  test('names its kind of change', () => {
    const { periods } = taf(
      'CAVOK BECMG 1513/1514 RA TEMPO 1514/1515 RA PROB40 1515/1516 RA PROB30 TEMPO 1516/1517 RA',
    );
    expect(periods.map(describeChange)).toEqual([
      'Prevailing',
      'Becoming',
      'Temporarily',
      '40% chance',
      '30% chance, temporarily',
    ]);
  });

  test('tells what it changes from what it inherits, and says when weather ends', () => {
    expect(rows('20010KT 3000 RA BKN008 BECMG 1514/1516 9999 NSW')).toEqual([
      ['Wind', '200° at 10 kt', true],
      ['Visibility', '6+ SM', false],
      ['Weather', 'No significant weather', false],
      ['Cloud', 'Broken 800 ft', true],
    ]);
  });

  test('says what was not forecast', () => {
    expect(rows('20010KT')).toContainEqual(['Cloud', 'Not forecast', false]);
  });

  test.each([
    [march(15, 14), march(15, 18), '14:00 to 18:00 UTC'],
    [march(15, 22), march(16, 4), '15 Mar 22:00 to 16 Mar 04:00 UTC'],
    [march(16, 2), march(16, 4), '16 Mar 02:00 to 04:00 UTC'],
    [march(14, 22), march(15, 4), '14 Mar 22:00 to 15 Mar 04:00 UTC'],
  ])('names each day that is needed: case %#', (from, to, expected) => {
    expect(describeInterval({ from, to }, NOW, format)).toBe(expected);
  });

  test('names both zones when the clocks change within it', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const local = createFormat({ ...DEFAULT_SETTINGS, timeZoneMode: 'local' });
    expect(describeInterval({ from: march(14, 6), to: march(14, 8) }, NOW, local)).toMatch(
      /^14 Mar 01:00 (EST|GMT-5) to 04:00 (EDT|GMT-4)$/,
    );
  });
});

test('the timeline is spoken lane by lane', () => {
  const timeline = tafTimeline(taf('9999 SCT030 TEMPO 1514/1516 3000 TSRA'), STANDARD_RULES);
  expect(describeTimeline(timeline, NOW, format)).toBe(
    'Forecast timeline. Prevailing: VFR 15 Mar 12:00 to 16 Mar 18:00 UTC. ' +
      'Temporary or possible: IFR 14:00 to 16:00 UTC. Hazards: Thunderstorm 14:00 to 16:00 UTC.',
  );
});

test.each([
  ['absent', null, NOW],
  ['nil', taf('NIL'), NOW],
  ['cancelled', taf('CNL'), NOW],
  ['undecodable', taf('SEE NEXT ISSUE'), NOW],
  ['notYetValid', taf('CAVOK'), march(15, 11, 59)],
  [undefined, taf('CAVOK'), march(15, 12)],
  ['expired', taf('CAVOK'), march(16, 18)],
])('a TAF can stand as %s', (state, report, now) => {
  expect(tafStanding('EGPF', report, now, format)?.state).toBe(state);
});

describe('the raw text', () => {
  test('breaks before each change, and keeps a probability with its TEMPO', () => {
    const raw = 'TAF EGPF 1512/1618\r\n  CAVOK PROB30 TEMPO 1514/1516 4000 FM151800 9999 RMK NXT';
    expect(rawLines(raw).map(({ opening, rest }) => `${opening.join(' ')}|${rest.join(' ')}`)).toEqual([
      '|TAF EGPF 1512/1618 CAVOK',
      'PROB30 TEMPO 1514/1516|4000',
      'FM151800|9999',
      'RMK|NXT',
    ]);
  });

  test('keeps every word in order', () => {
    const word = fc.constantFrom('TEMPO', 'PROB', '30', 'FM151800', '1514/1516', 'BKN///', '9999', '=');
    fc.assert(
      fc.property(fc.array(word), (words) => {
        expect(rawLines(words.join(' ')).flatMap(({ opening, rest }) => [...opening, ...rest])).toEqual(
          words,
        );
      }),
    );
  });
});
