import { openDatabaseFile } from './support/databaseFile';
import { expect, openTab, test } from './support/test';

async function garble(page, name, fromByte) {
  const file = await openDatabaseFile(page, name, fromByte);
  await file.evaluate(async ({ writer, bytes }, from) => {
    await writer.write(new Uint8Array(bytes - from).fill(0xa5));
    await writer.close();
  }, fromByte);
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
  await expect(page.getByText('Your saved data could not be read')).toHaveCount(0);
});

test('a second browser tab waits for the first, then has the same favourites', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/?weather=fixed');
  await expect(second.getByText('Ceilo is open in another tab')).toBeVisible();
  await page.close();
  await expect(ksfoCard(second)).toContainText('IFR');
});

test('a reload while SQLite is busy opens the same favourites', async ({ page }) => {
  await page.workers()[0].evaluate(() => {
    const until = Date.now() + 1800;
    setTimeout(() => {
      while (Date.now() < until);
    });
  });
  await page.reload();
  await expect(ksfoCard(page)).toContainText('IFR');
});
