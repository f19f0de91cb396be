import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { withFavourite, withoutFavourite } from '../../../core/favourites/favourites';
import { locateFavourites } from '../../../core/favourites/locateFavourites';
import { writeFavourites } from '../../../core/storage/user/favourites';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { scratchStorage } from '../scratchStorage';

const favourite = (icao, rest = {}) => ({ icao, name: icao, lat: 0, lon: 0, addedAt: 0, ...rest });
const codesOf = (list) => list.map(({ icao }) => icao);

test('a full list takes no more, but can still be reordered', () => {
  const full = Array.from({ length: 50 }, (_, index) => favourite(`K${index}`));
  expect(withFavourite(full, favourite('EGLL'))).toBeNull();
  expect(codesOf(withFavourite(full, full[49], 0)).slice(0, 2)).toEqual(['K49', 'K0']);
});

test('after any changes, favourites are unique and their stored positions contiguous', async () => {
  const { user } = scratchStorage().launch();
  const change = fc.record({ icao: fc.constantFrom(...'ABCDEF'), position: fc.option(fc.nat(8)) });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 30 }), async (changes) => {
      const list = changes.reduce(
        (current, { icao, position }) =>
          position === null
            ? withoutFavourite(current, icao)
            : withFavourite(current, favourite(icao), position),
        [],
      );
      await writeFavourites(user, list);
      expect(await user.all('SELECT icao, position FROM favourite ORDER BY position')).toEqual(
        list.map(({ icao }, position) => ({ icao, position })),
      );
    }),
    { numRuns: 30 },
  );
});

test('favourites outlive a database in which a code has changed or gone', async () => {
  const airports = openBundledAirports();
  const { name, lat, lon } = await findAirport(airports, 'EDDM');
  const stored = [
    favourite('UAFM'),
    favourite('QQQQ', { name: 'Closed Field' }),
    favourite('QQDM', { name, lat, lon }),
    favourite('UCFM'),
  ];

  const located = await locateFavourites(airports, stored);

  expect(codesOf(located)).toEqual(['UCFM', 'QQQQ', 'EDDM']);
  expect(located[1]).toMatchObject({ name: 'Closed Field', airport: null, stationCodes: ['QQQQ'] });
});
