import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCodes } from '../../../core/route/readCodes';

test.each([
  'kpao ktrk',
  'KPAO-KTRK',
  ' Kpao ,\r\n kTRK. ',
  'KPAO – KTRK',
  'KPAO→KTRK',
  'kpao -> ktrk',
  'KPAO..KTRK',
  'KPAO/KTRK',
  'kpao to ktrk',
  'KPAO DCT KTRK',
  '“KPAO”\u00A0(KTRK)',
  'ＫＰＡＯ　ＫＴＲＫ',
  '\uFEFFKP\u00ADAO ✈️ KTRK\u200E',
])('reads %j as KPAO KTRK', (text) => {
  expect(readCodes(text)).toEqual(['KPAO', 'KTRK']);
});

test('DCT at either end is the airport of that code', () => {
  expect(readCodes('nas dct')).toEqual(['NAS', 'DCT']);
});

test.each([
  ['', /at least two/],
  ['KPAO -', /at least two/],
  ['KPAO KSQL '.repeat(6), /10 airports at most. This one has 12/],
  ['K'.repeat(5_000_000), /200 characters/],
])('refusal %# names its cause', (text, problem) => {
  expect(readCodes(text).problem).toMatch(problem);
});

test('any codes survive any case and any separators', () => {
  const code = fc.stringMatching(/^[A-Z0-9]{4}$/);
  const gap = fc.string({ unit: fc.constantFrom(...' \t\n,;-–—/>→.'), minLength: 1, maxLength: 4 });
  const parts = fc.array(fc.tuple(fc.mixedCase(code), gap), { minLength: 2, maxLength: 10 });
  fc.assert(
    fc.property(parts, (typed) => {
      expect(readCodes(typed.flat().join(''))).toEqual(typed.map(([text]) => text.toUpperCase()));
    }),
  );
});
