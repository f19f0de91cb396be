import { expect, test } from 'vitest';
import { decodedRows } from '../../../core/reports/decodedRows';
import { inPlainWords } from '../../../core/reports/plainWords';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { createFormat } from '../../../core/units/format';
import { filedMetar } from '../scratchStorage';

const format = createFormat(DEFAULT_SETTINGS);
const report = (body) => filedMetar('EGLL', Date.UTC(2027, 0, 5), body);

test.each([
  [
    '23008KT 6000 -RA SCT008 OVC012 14/12',
    'Overcast with light rain, 14 °C and a light wind from the south-west.',
  ],
  ['00000KT 0100 FG VV001 03/03', 'Sky hidden by fog, 3 °C and calm air.'],
  ['2000 +TSRA BR BKN010CB', 'Mostly cloudy with a thunderstorm, heavy rain and mist.'],
  ['36035G50KT CAVOK', 'No low cloud and a gale from the north, gusting to 50 kt.'],
  ['VRB02KT 10SM', 'A light wind.'],
  ['Q1013', ''],
])('%s in plain words', (body, sentence) => {
  expect(inPlainWords(report(body), format)).toBe(sentence);
});

test('the decoded table says what was not reported, and never calls an unreported sky clear', () => {
  const rows = Object.fromEntries(
    decodedRows(report('VRB02KT 9999 11/'), format).map(({ label, lines }) => [label, lines.join()]),
  );
  expect(rows).toEqual({
    Wind: 'Variable at 2 kt',
    Visibility: '6+ SM',
    Cloud: 'Not reported',
    Ceiling: 'Not reported',
    Temperature: '11 °C',
    'Dew point': 'Not reported',
    Altimeter: 'Not reported',
  });
});

test('a storm cloud of unknown cover and height is named first', () => {
  expect(decodedRows(report('AUTO 9999 BKN/// //////CB'), format)).toContainEqual({
    label: 'Cloud',
    lines: ['Broken, height unknown', 'Cumulonimbus, height unknown'],
  });
});
