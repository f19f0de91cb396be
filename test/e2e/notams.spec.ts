import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { MAX_PASTE_LENGTH } from '../../core/notams/paste';
import { expect, openTab, test } from './support/test';

const faaNotam = (number: string, place = 'PDX') =>
  `!${place} ${number} ${place} TWY B CLSD 2001010000-PERM\n`;
const cards = (page: Page) => page.getByTestId(/^notam-/);
const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).tap();

async function paste(page: Page, text: string) {
  await tap(page, 'Paste NOTAMs');
  await page.getByLabel('NOTAM text').fill(text);
  await tap(page, 'Read NOTAMs');
}

test("lists the source's NOTAMs, active first, and the expired on request", async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await openTab(page, 'NOTAM');
  await expect(cards(page)).toHaveText([
    /^A0103\/27ActiveRWY 01L\/19R CLSDValid from.*Valid to \(estimated\)\d+ \w{3}.* UTC$/,
    /^A0102\/27PermanentActive(?!.*Valid to)/,
    /^A0104\/27Upcoming/,
  ]);
  await page.getByRole('switch', { name: 'Show expired' }).tap();
  await expect(cards(page).last()).toHaveText(/^A0101\/27Expired/);
});

test.describe('with NOAA as the source', () => {
  test.beforeEach(async ({ page, noaa }) => {
    await page.goto(`/airport/KPDX?noaa=${noaa.url}`);
    await openTab(page, 'NOTAM');
    await expect(page.getByText('This source has no NOTAMs')).toBeVisible();
    await expect(
      page.getByText(/may still be in force at KPDX: this list is not a full briefing/),
    ).toBeVisible();
  });

  test('a paste is counted, survives a restart, is replaced by the next, and is cleared with undo', async ({
    page,
  }) => {
    await paste(page, `PORTLAND\n${faaNotam('03/001')}${faaNotam('03/002', 'SEA')}!PDX 03/003 PDX RWY`);
    await expect(page.getByLabel('NOTAM text')).toBeHidden();
    await page.reload();
    await openTab(page, 'NOTAM');
    await expect(page.getByText(/^Pasted .*\d\d:\d\d UTC/)).toBeVisible();
    await expect(page.getByText('1 NOTAM read for KPDX. 1 was for another place (SEA).')).toBeVisible();
    await expect(page.getByText('1 could not be read')).toBeVisible();

    await paste(
      page,
      range(100, 250)
        .map((serial) => faaNotam(`04/${serial}`))
        .join(''),
    );
    await page.getByRole('button', { name: /^Show more/ }).tap();
    await expect(cards(page)).toHaveCount(150);
    await expect(page.getByTestId('notam-03/001')).toBeHidden();

    await tap(page, 'Clear pasted NOTAMs');
    await expect(page.getByText('Pasted NOTAMs for KPDX cleared')).toBeVisible();
    await expect(cards(page)).toHaveCount(0);
    await tap(page, 'Undo');
    await expect(page.getByText('150 NOTAMs read for KPDX.')).toBeVisible();
  });

  test('a refused paste changes nothing, and a tap outside keeps the text', async ({ page }) => {
    await paste(page, faaNotam('03/001'));
    await paste(page, faaNotam('03/002', 'SEA'));
    await expect(page.getByText(/^None read for KPDX/)).toBeVisible();
    await page.getByLabel('NOTAM text').fill('X'.repeat(MAX_PASTE_LENGTH + 9));
    await expect(page.getByText(/over 1 MB/)).toBeVisible();

    await page.touchscreen.tap(20, 60);
    await expect(page.getByLabel('NOTAM text')).toBeHidden();
    await openTab(page, 'Weather');
    await openTab(page, 'NOTAM');
    await expect(cards(page)).toHaveText([/^03\/001/]);
    await tap(page, 'Paste NOTAMs');
    await expect(page.getByLabel('NOTAM text')).toHaveValue(faaNotam('03/002', 'SEA'));
  });
});
