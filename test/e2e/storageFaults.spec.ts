import { expect, openTab, test } from './support/test';

/** Garbles a database from an offset on, from a page where the app does not hold its files. */
async function garble(page, name, fromByte) {
  await page.goto('/metadata.json');
  const attempt = () =>
    page.evaluate(
      async ([name, fromByte]) => {
        // expo-sqlite keeps each database behind a header that starts with its path.
        const HEADER_BYTES = 4096;
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values()) {
          const file = await handle.getFile();
          if (!(await file.slice(0, HEADER_BYTES).text()).includes(`${name}\0`)) continue;
          const position = HEADER_BYTES + fromByte;
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.write({
            type: 'write',
            position,
            data: new Uint8Array(file.size - position).fill(0xa5),
          });
          return writer.close();
        }
        throw new Error(`No ${name}`);
      },
      [name, fromByte],
    );
  await expect(attempt).toPass({ timeout: 15_000 });
}

const ksfoCard = (page) => page.getByTestId('airport-KSFO');

test.beforeEach(async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await page.getByRole('button', { name: 'Add KSFO to favourites' }).tap();
  await openTab(page, 'Dashboard');
  await expect(ksfoCard(page)).toContainText('IFR');
});

test('a damaged airport file and weather cache are rebuilt, and the favourites stay', async ({ page }) => {
  for (const fromByte of [0, 32_768]) {
    await garble(page, 'airports.db', fromByte);
    await garble(page, 'weather.db', fromByte / 8);
    await page.goto('/');
    await expect(ksfoCard(page)).toContainText(/IFR.*San Francisco International AirportWind/);
  }
});

test('the user is told once of an unreadable user database, and can go on', async ({ page }) => {
  await garble(page, 'user-1.db', 4096);
  await page.goto('/airport/EGLL');
  await expect(page.getByRole('heading', { name: 'Your saved data could not be read' })).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).tap();
  await page.getByRole('button', { name: 'Add EGLL to favourites' }).tap();
  await expect(page.getByRole('button', { name: 'Remove EGLL from favourites' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('airport-EGLL')).toContainText('VFR');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
