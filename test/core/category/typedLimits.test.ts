import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readLimit } from '../../../core/category/editor/fieldUnits';
import { MAX_LIMIT } from '../../../core/category/limits';
import { metar } from '../reports/builders';
import { IMPERIAL, METRIC } from './builders';

const UNITS = { ft: IMPERIAL.ceiling, SM: IMPERIAL.visibility, m: METRIC.ceiling, km: METRIC.visibility };
const read = (text, symbol) => readLimit(text, UNITS[symbol]);

describe('a typed limit', () => {
  it.each([
    '1500',
    '1,500',
    '1.500',
    '1 500',
    '1\u202f500',
    '1’500',
    ' 1500\r\n',
    '01500',
    '1500 FT',
    '１５００',
    '١٥٠٠',
  ])('reads %j as 1,500 ft', (text) => expect(read(text, 'ft')).toEqual({ value: 1500 }));

  it.each(['1,5', '1.5', '1.50', '1.500', '1 1/2', '1-1/2', '1  1 / 2', '1½', '1 ½', '1 1/2SM', '۱٫۵'])(
    'reads %j as 1.5 SM',
    (text) => expect(read(text, 'SM')).toEqual({ value: 1.5 }),
  );

  it.each(['½', '1/2', '.5', ',5', '0,500'])('reads %j as half a mile', (text) =>
    expect(read(text, 'SM')).toEqual({ value: 0.5 }),
  );

  it.each([
    ['', 'ft', 'is empty. Type a number, such as 1,500'],
    ['  ', 'km', 'is empty. Type a number, such as 5 or 1.5'],
    ['1,50', 'ft', 'must be a whole number'],
    ['0.500', 'm', 'must be a whole number'],
    ['11/2', 'SM', '11/2 could mean 1 1/2 or 11 ÷ 2. Add the space, or use a decimal'],
    ['1,500', 'SM', '1,500 could mean 1.5 SM or 1,500 m. For miles, type 1.5'],
    ['005', 'ft', '005 could mean 5 ft or 500 ft. Type it in full'],
    ['800', 'km', 'must be 0–16.093 km. For 800 m, type 0.8'],
    ['5 000', 'km', 'must be 0–16.093 km. For 5,000 m, type 5'],
    ['20', 'km', 'must be 0–16.093 km'],
    ['300 m', 'ft', 'must be in feet'],
    ['5km', 'SM', 'must be in statute miles'],
    ['-1', 'ft', 'must be 0–20,000 ft'],
    ['20,001', 'ft', 'must be 0–20,000 ft'],
    ['6097', 'm', 'must be 0–6,096 m'],
    ['10.01', 'SM', 'must be 0–10 SM'],
    ['16.094', 'km', 'must be 0–16.093 km'],
  ])('%j in %s %s', (text, symbol, fault) => expect(read(text, symbol)).toEqual({ fault }));

  it.each([
    'abc',
    '1e1',
    '0x1',
    'Infinity',
    '1²',
    '1/0',
    '3/2',
    '1 5',
    '1..5',
    '1,500.000',
    '1/2/3',
    '½½',
    '.',
    '-',
    '5+',
    'ft',
  ])('refuses %j in every unit', (text) => {
    for (const symbol of Object.keys(UNITS))
      expect(read(text, symbol).fault).toMatch(/^must be a (whole )?number/);
  });

  it('is refused unread when it is very long', () => {
    expect(read('1'.repeat(5_000_000), 'ft')).toEqual({
      fault: 'must be at most 24 characters',
    });
  });

  it('is a fault or a limit in range that reads back as itself, whatever is typed', () => {
    const numberLike = fc.string({ unit: fc.constantFrom(...'00112358,. /-½⅛m'), maxLength: 7 });
    fc.assert(
      fc.property(
        fc.oneof(numberLike, numberLike, fc.string({ unit: 'binary' })),
        fc.constantFrom(...Object.values(UNITS)),
        (text, unit) => {
          const { value, fault } = readLimit(text, unit);
          if (fault) return void expect(fault).not.toMatch(/NaN|undefined/);
          expect(value >= 0 && value <= MAX_LIMIT[unit.measure]).toBe(true);
          expect(unit.measure === 'visibility' || Number.isInteger(value)).toBe(true);
          expect(readLimit(unit.write(value), unit)).toEqual({ value });
        },
      ),
      { numRuns: 10_000 },
    );
  });
});

describe('units', () => {
  it.each(Object.values(UNITS))('accept both ends of the range as shown in $name', (unit) => {
    for (const value of [0, MAX_LIMIT[unit.measure]])
      expect(readLimit(unit.write(value), unit)).toEqual({ value });
  });

  it('make typed kilometres equal the reported metres', () => {
    for (const metres of range(0, 10_000, 25)) {
      const reported = metar(`24010KT ${String(metres).padStart(4, '0')} NSC`).visibilitySm;
      expect(read(String(metres / 1000), 'km')).toEqual({ value: reported });
    }
  });

  it('bring every height that a report can give back from metres', () => {
    expect(read('305', 'm')).toEqual({ value: 1000 });
    for (const value of range(0, 20_001, 100)) expect(read(UNITS.m.write(value), 'm')).toEqual({ value });
  });

  it('bring every quarter mile back from kilometres', () => {
    for (const quarters of range(41))
      expect(read(UNITS.km.write(quarters / 4), 'km')).toEqual({ value: quarters / 4 });
  });

  it('show every typed number of metres again as it was typed', () => {
    const shownAgain = (typed, symbol) =>
      Number(UNITS[symbol].write(read(String(typed), symbol).value).replace(',', ''));
    expect(range(6097).filter((metres) => shownAgain(metres, 'm') !== metres)).toEqual([]);
    expect(range(16_094).filter((metres) => shownAgain(metres / 1000, 'km') !== metres / 1000)).toEqual([]);
  });
});
