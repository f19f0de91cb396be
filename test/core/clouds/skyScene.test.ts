import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { metarVerdict } from '../../../core/category/verdict';
import { cloudExtents } from '../../../core/clouds/cloudShapes';
import { isDull, skyScene } from '../../../core/clouds/skyScene';
import { layer, march, metar } from '../reports/builders';

const HALF_LABEL_PT = 7;
const scene = (groups) => skyScene(metar(`9999 ${groups}`), 288, 'ft');

test('draws a band for each layer, marks CB, and puts the ceiling line on the lowest that covers the sky', () => {
  const { bands, ceilingY } = scene('FEW020 SCT045CB OVC090');
  expect(bands.map(({ label }) => label)).toEqual(['FEW 2,000 ft', 'SCT 4,500 ft CB', 'OVC 9,000 ft']);
  expect(ceilingY).toBe(bands[2]?.baseY);
});

test('layers at 200, 400 and 25,000 ft fit one phone screen', () => {
  expect(scene('FEW002 BKN004 OVC250').height).toBeLessThan(500);
});

test('a layer on the ground has its ceiling line there', () => {
  const { ceilingY, groundY } = scene('OVC000');
  expect(ceilingY).toBe(groundY);
});

test('two towers at one height stand apart', () => {
  const [cb, tcu] = scene('FEW020CB FEW020TCU').bands;
  expect(Math.abs(cb!.towerX - tcu!.towerX)).toBeGreaterThan(70);
});

test('gives no place to a layer of unknown height', () => {
  expect(scene('VV///')).toMatchObject({ bands: [], ceilingY: null });
});

test('the scale is round in metres too', () => {
  const { ticks, bands } = skyScene(metar('9999 BKN050'), 288, 'm');
  expect(ticks.map(({ label }) => label)).toEqual(['0', '100', '200', '500', '1,000', '1,500']);
  expect(bands[0]?.label).toBe('BKN 1,524 m');
});

test.each([
  ['FEW', 2],
  ['SCT', 4],
  ['BKN', 7],
  ['OVC', 8],
] as const)('%s fills %i eighths of the width', (cover, oktas) => {
  const clouds = cloudExtents(cover, { left: 0, right: 8 }, true);
  expect(sumBy(clouds, ({ left, right }) => right - left)).toBeCloseTo(oktas);
});

test.each([
  ['CAVOK', 12, false],
  ['CAVOK', 14, true],
  ['CAVOK', 18, true],
  ['0200 FG NSC', 12, true],
  ['9999 BKN///', 12, true],
])('%s, observed at 11:50 and seen at %i:00, has a dull sky: %s', (groups, hour, dull) => {
  const report = metar(groups);
  expect(isDull(report, metarVerdict(report, STANDARD_RULES, march(15, hour)))).toBe(dull);
});

test('in any sky, bands and labels keep clear of each other, inside the drawing and true to the scale', () => {
  const anyLayer = fc
    .tuple(
      fc.constantFrom('FEW', 'SCT', 'BKN', 'OVC', 'VV', null),
      fc.oneof(fc.nat(5), fc.nat(999)),
      fc.constantFrom('none', 'CB', 'TCU'),
    )
    .map(([cover, hundreds, type]) => layer(cover, hundreds * 100, type));
  fc.assert(
    fc.property(fc.array(anyLayer, { maxLength: 6 }), (layers) => {
      const { bands, ticks, height } = skyScene({ layers, clearSky: null }, 288, 'ft');
      expect(bands).toHaveLength(layers.length);
      bands.forEach((band, index) => {
        expect(band.path).not.toContain('NaN');
        expect(band.topY).toBeGreaterThan(0);
        expect(band.labelY + HALF_LABEL_PT).toBeLessThan(height);
        for (const lower of bands.slice(0, index)) {
          if (lower.baseY === band.baseY)
            expect(band.labelY - lower.labelY).toBeGreaterThan(2 * HALF_LABEL_PT);
          else expect(band.labelY + HALF_LABEL_PT).toBeLessThan(lower.topY);
        }
        for (const { y, label } of ticks) {
          expect(Math.sign(y - band.baseY)).toBe(
            Math.sign(band.layer.baseFtAgl - Number(label.replace(',', ''))),
          );
        }
      });
    }),
  );
});
