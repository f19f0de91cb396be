import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';
import { pruneHistory, readHistory, storeMetars } from '../../../core/storage/cache/history';
import { readLatest, upsertReports } from '../../../core/storage/cache/reports';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { filedMetar, scratchStorage } from '../scratchStorage';

const NOW = Date.UTC(2027, 2, 1, 12);
const latestOf = async (cache, icao) => (await readLatest(cache, 'metar', [icao])).get(icao)?.report;

test('a METAR and a TAF read back as they were decoded', async () => {
  const { cache } = scratchStorage().launch();
  const { airport, ...metar } = filedMetar(
    'EDDF',
    NOW,
    `COR AUTO VRB03G15KT 210V300 5000 0800NE -RA BR BKN008 //////CB M01/M02 Q0998 RMK "it's"`,
  );
  const taf = decodeTaf('TAF AMD EDDF 011100Z 0112/0218 24010KT CAVOK TEMPO 0114/0116 4000 SHRA', {
    icao: 'EDDF',
    referenceTime: NOW,
    fetchedAt: NOW,
  });
  await storeMetars(cache, [{ ...metar, airport }]);
  await upsertReports(cache, 'taf', [{ ...taf, airport }]);

  expect(await latestOf(cache, 'EDDF')).toEqual(metar);
  expect(await readHistory(cache, 'EDDF', NOW)).toEqual([metar]);
  expect((await readLatest(cache, 'taf', ['EDDF'])).get('EDDF')?.report).toEqual(taf);
});

test('a visibility in metres reads back to the last bit, so that it still equals a typed limit', async () => {
  const { cache } = scratchStorage().launch();
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 9999 }), async (metres) => {
      const metar = filedMetar('EDDF', NOW, `24010KT ${String(metres).padStart(4, '0')} NSC`);
      await storeMetars(cache, [metar]);
      expect((await latestOf(cache, 'EDDF')).visibilitySm).toBe(metar.visibilitySm);
    }),
  );
});

test('an older report joins the history without displacing the newer one', async () => {
  const { cache } = scratchStorage().launch();
  await storeMetars(cache, [filedMetar('KSFO', NOW, '10SM OVC004')]);
  await storeMetars(cache, [filedMetar('KSFO', NOW - HOUR_MS, '10SM CLR')]);

  expect((await latestOf(cache, 'KSFO')).category).toBe('LIFR');
  expect((await readHistory(cache, 'KSFO', NOW)).map(({ category }) => category)).toEqual(['LIFR', 'VFR']);
});

test('a correction replaces the report with the same time, and neither the original nor a NIL undoes it', async () => {
  const { cache } = scratchStorage().launch();
  for (const body of ['10SM CLR', 'COR 10SM OVC004', '10SM CLR', 'NIL'])
    await storeMetars(cache, [filedMetar('KSFO', NOW, body)]);

  expect(await latestOf(cache, 'KSFO')).toMatchObject({ corrected: true, category: 'LIFR' });
  expect(await readHistory(cache, 'KSFO', NOW)).toMatchObject([{ corrected: true }]);
});

test('pruning deletes exactly what is over 48 hours old, in chunks, and leaves each latest report', async () => {
  const { cache } = scratchStorage().launch();
  const limit = NOW - 48 * HOUR_MS;
  const old = Array.from({ length: 2500 }, (_, index) =>
    filedMetar('KOAK', limit - (index + 1) * MINUTE_MS, '10SM CLR'),
  );
  await storeMetars(cache, [...old, filedMetar('KSFO', limit, '10SM CLR')]);
  const pause = vi.fn(async () => {});

  await pruneHistory(cache, NOW, pause);

  expect(await cache.all('SELECT airport FROM metar_history')).toEqual([{ airport: 'KSFO' }]);
  expect(pause).toHaveBeenCalled();
  expect((await latestOf(cache, 'KOAK')).observedAt).toBe(limit - MINUTE_MS);
});
