import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEVERITY, STANDARD_RULES } from '../../../core/category/rules';
import { forecastAt } from '../../../core/reports/forecast';
import { dayHour } from '../../../dev/sample/writeGroups';
import { march, taf } from './builders';

/** Hours count from midnight on the 15th. */
const at = (groups, hour, rules = STANDARD_RULES) => forecastAt(taf(groups), march(15, hour), rules);
const categories = (part, groups, hours) =>
  hours.map((hour) => at(groups, hour)[part]?.rating.category ?? null);

it('forecasts from the start of validity until just before its end', () => {
  expect([11, 12, 41, 42].map((hour) => at('CAVOK', hour) !== null)).toEqual([false, true, true, false]);
});

it.each(['CNL', 'NIL', 'WIBBLE'])('forecasts nothing from %s', (groups) => {
  expect(at(groups, 13)).toBeNull();
});

it("rates by the user's rules", () => {
  const rules = { ...STANDARD_RULES, IFR: { ...STANDARD_RULES.IFR, minCeilingFt: 700 } };
  expect(at('9999 BKN008', 13, rules).worst.rating).toEqual({ category: 'MVFR', partial: false });
});

describe('what prevails', () => {
  it.each([
    ['changes at an FM', '9999 BKN008 FM151500 CAVOK', [14, 15], ['IFR', 'VFR']],
    ['worsens as a BECMG begins', 'CAVOK BECMG 1515/1518 BKN008', [14, 15, 18], ['VFR', 'IFR', 'IFR']],
    [
      'improves only once a BECMG ends',
      '9999 BKN008 BECMG 1515/1518 CAVOK',
      [15, 17, 18],
      ['IFR', 'IFR', 'VFR'],
    ],
    [
      'waits for both of two overlapping improvements',
      '0800 BKN008 BECMG 1514/1520 9999 BECMG 1515/1517 SCT030',
      [16, 18, 20],
      ['LIFR', 'LIFR', 'VFR'],
    ],
    [
      'keeps the worse of two changes when one lies within the other',
      'CAVOK BECMG 1514/1520 BKN004 BECMG 1515/1517 BKN020 BECMG 1522/1523 NSC',
      [18, 21, 23],
      ['LIFR', 'LIFR', 'VFR'],
    ],
    [
      'keeps the worse of two changes with one window',
      'CAVOK BECMG 1514/1516 BKN004 BECMG 1514/1516 BKN020',
      [17],
      ['LIFR'],
    ],
    [
      'drops a BECMG that an FM overtakes',
      'CAVOK BECMG 1514/1520 BKN004 FM151600 CAVOK',
      [15, 16, 21],
      ['LIFR', 'VFR', 'VFR'],
    ],
    [
      'follows FM groups written out of order',
      'CAVOK FM152000 9999 BKN020 FM151600 9999 BKN008',
      [15, 16, 20],
      ['VFR', 'IFR', 'MVFR'],
    ],
    ['does not count on a probable improvement', '9999 BKN008 PROB30 BECMG 1514/1516 CAVOK', [20], ['IFR']],
    [
      'does not let an FM dated at the start of the TAF wipe out its opening weather',
      '0800 FG VV002 FM151200 23005KT CAVOK',
      [12],
      ['LIFR'],
    ],
    [
      'does not count on an improvement dated before the TAF',
      '9999 BKN008 BECMG 1508/1510 CAVOK',
      [12, 40],
      ['IFR', 'IFR'],
    ],
  ])('%s', (_, groups, hours, expected) => {
    expect(categories('prevailing', groups, hours)).toEqual(expected);
  });
});

describe('what is temporary', () => {
  it.each([
    ['holds for its window', 'CAVOK TEMPO 1514/1516 BKN008', [13, 14, 16], [null, 'IFR', null]],
    [
      'is the worst in force',
      'CAVOK TEMPO 1513/1520 BKN020 PROB30 1515/1517 0500 FG',
      [14, 16],
      ['MVFR', 'LIFR'],
    ],
    [
      'takes on the cloud of a later BECMG',
      'CAVOK TEMPO 1513/1522 7000 RA BECMG 1516/1518 BKN004',
      [14, 16, 19],
      ['MVFR', 'LIFR', 'LIFR'],
    ],
    [
      'takes on the cloud of a later FM',
      'CAVOK TEMPO 1513/1522 7000 RA FM151600 9999 BKN008',
      [14, 16],
      ['MVFR', 'IFR'],
    ],
    [
      'sheds cloud that has cleared',
      '9999 BKN004 TEMPO 1513/1522 7000 RA BECMG 1516/1518 NSC',
      [17, 18],
      ['LIFR', 'MVFR'],
    ],
    ['still counts when it is dated a day early', 'CAVOK TEMPO 1415/1418 2000 TSRA', [14, 16], [null, 'IFR']],
    [
      'does not return when left over from the last TAF',
      'CAVOK TEMPO 1509/1512 2000 RA',
      [12, 34],
      [null, null],
    ],
  ])('%s', (_, groups, hours, expected) => {
    expect(categories('temporary', groups, hours)).toEqual(expected);
  });
});

describe('the worst', () => {
  it('is what prevails when the TEMPO is better', () => {
    const { worst, prevailing } = at('0800 FG VV002 TEMPO 1512/1516 5000 BR SCT010', 13);
    expect(worst).toBe(prevailing);
  });

  it('is the period with a hazard when ratings are equal', () => {
    expect(at('9999 BKN040 TEMPO 1512/1516 TSRA BKN050CB', 13).worst.period.change).toBe('TEMPO');
  });

  it('is not VFR when only a TEMPO says anything of cloud and visibility', () => {
    expect(at('23005KT TEMPO 1512/1516 CAVOK', 13).worst.rating.category).toBe('UNKNOWN');
  });

  it('does not hide the hazards of other periods', () => {
    const { worst, hazards } = at(
      '23020G35KT CAVOK TEMPO 1512/1516 TSRA PROB30 1512/1516 00000KT 0300 FG',
      13,
    );
    expect(worst.period.change).toBe('PROB');
    expect(hazards).toEqual(['thunderstorm', 'strongGusts']);
  });

  it('is never better than what any change says for its own window', () => {
    const ALONE = {
      '0500': 'LIFR',
      BKN003: 'LIFR',
      3000: 'IFR',
      OVC008: 'IFR',
      BKN020: 'MVFR',
      9999: 'VFR',
      CAVOK: 'VFR',
      '27015KT': 'VFR',
    };
    const change = fc.record({
      keyword: fc.constantFrom('BECMG', 'TEMPO', 'PROB30'),
      from: fc.integer({ min: 12, max: 24 }),
      hours: fc.integer({ min: 1, max: 8 }),
      group: fc.constantFrom(...Object.keys(ALONE)),
    });
    const write = ({ keyword, from, hours, group }) =>
      `${keyword} ${dayHour(march(15, from))}/${dayHour(march(15, from + hours))} ${group}`;
    fc.assert(
      fc.property(fc.array(change, { minLength: 1, maxLength: 6 }), (changes) => {
        const stored = JSON.parse(JSON.stringify(taf(`23005KT CAVOK ${changes.map(write).join(' ')}`)));
        for (const { from, hours, group } of changes) {
          for (let hour = from; hour < from + hours; hour++) {
            const { category } = forecastAt(stored, march(15, hour), STANDARD_RULES).worst.rating;
            expect(SEVERITY[category]).toBeGreaterThanOrEqual(SEVERITY[ALONE[group]]);
          }
        }
      }),
      { numRuns: 500 },
    );
  });
});
