import type { Page } from '@playwright/test';
import { formatRgb } from 'culori';
import { SWATCHES } from '../../core/category/swatches';
import { addFavourites, expect, openTab, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const swatch = (page: Page, category: string, name: string) =>
  page.getByTestId(`rule-${category}`).getByRole('radio', { name });

async function openEditor(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /Category Editor/).tap();
}

async function save(page: Page) {
  await page.getByTestId('save-rules').tap();
  await expect(page.getByTestId('save-rules')).toHaveCount(0);
}

test('Acceptance check 6: Custom categories', async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');

  await openEditor(page);
  await page.getByTestId('ceiling-IFR').fill('700');
  await save(page);

  await openTab(page, 'Search');
  await page.getByTestId('search-field').fill('KSFO');
  await page.getByTestId('airport-KSFO').tap();
  await expect(page.getByTestId('detail-category')).toHaveText('MVFR');
  await expect(page.getByText('By your rules. Standard: IFR')).toBeVisible();
});

test('Acceptance check 7: Invalid thresholds', async ({ page }) => {
  await page.goto('/settings/categories?weather=fixed');
  await page.getByTestId('ceiling-MVFR').fill('4000');
  await page.getByTestId('save-rules').tap();

  await expect(
    page.getByTestId('rule-MVFR').getByText('Ceiling must not be above VFR’s 3,000 ft.'),
  ).toBeInViewport();
  await page.reload();
  await expect(page.getByTestId('ceiling-MVFR')).toHaveValue('3,000');
});

test('Save leads to each fault in turn, and the mended rules survive a restart', async ({ page }) => {
  await page.goto('/settings/categories?weather=fixed');
  await page.getByTestId('ceiling-MVFR').fill('4.000');
  await page.getByTestId('visibility-LIFR').fill('1½');
  await swatch(page, 'LIFR', 'Green').tap();

  await page.getByTestId('save-rules').tap();
  await expect(button(page, 'Raise VFR too')).toBeInViewport({ ratio: 1 });
  await button(page, 'Raise VFR too').tap();
  await page.getByTestId('save-rules').tap();
  await expect(page.getByTestId('rule-LIFR').getByText(/VFR already has this colour/)).toBeInViewport();
  await swatch(page, 'LIFR', 'Violet').tap();
  await save(page);

  await page.goto('/settings/categories');
  await expect(page.getByTestId('ceiling-VFR')).toHaveValue('4,000');
  await expect(page.getByTestId('visibility-LIFR')).toHaveValue('1 1/2');
  await expect(swatch(page, 'LIFR', 'Violet')).toBeChecked();
});

test('a reset can be undone, and leaving with changes asks first', async ({ page }) => {
  await page.goto('/settings?weather=fixed');
  await openEditor(page);
  const ceiling = page.getByTestId('ceiling-IFR');
  await ceiling.fill('1200');
  await button(page, 'Reset to defaults').tap();
  await expect(ceiling).toHaveValue('1,000');
  await button(page, 'Undo').tap();

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(ceiling).toHaveValue('1200');
  await button(page, 'Back').tap();
  await button(page, 'Discard changes').tap();

  await openEditor(page);
  await expect(ceiling).toHaveValue('1,000');
  await button(page, 'Back').tap();
  await expect(page).toHaveURL(/\/settings(\?|$)/);
});

test('in metric units an untouched form stays standard, and 5 km equals a reported 5000', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('EDDF', '24008KT 5000 BR BKN010 14/13 Q1012');
  await page.goto(`/settings?noaa=${noaa.url}`);
  await page.getByRole('combobox', { name: 'Visibility' }).selectOption({ label: 'km/m' });
  await page.getByRole('combobox', { name: 'Altitude' }).selectOption({ label: 'm' });
  await openEditor(page);
  await expect(page.getByTestId('ceiling-IFR')).toHaveValue('305');
  await save(page);
  await expect(page.getByText('Set your own minimums and colours')).toBeVisible();

  await openEditor(page);
  await page.getByTestId('visibility-IFR').fill('5');
  await save(page);
  await expect(page.getByText('Your own minimums are on')).toBeVisible();
  await page.goto('/airport/EDDF');
  await expect(page.getByTestId('detail-category')).toHaveText('MVFR');
});

test('a focused field stays in sight as a keyboard takes room, and so does the preview while both fit', async ({
  page,
}) => {
  await page.goto('/settings/categories?weather=fixed');
  const field = page.getByTestId('visibility-LIFR');
  await field.tap();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('rules-preview')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 300 });
  await expect(page.getByTestId('rules-preview')).not.toBeInViewport();
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(field).toBeFocused();
});

test('the preview names what would change, and saving offline redraws it everywhere', async ({
  page,
  context,
  noaa,
}) => {
  for (const icao of ['KSFO', 'KHWD']) noaa.addMetar(icao, '28012KT 10SM BKN012 20/14 A3001');
  await page.goto(`/map?lat=37.6&lon=-122.3&zoom=9&noaa=${noaa.url}`);
  const marker = page.getByTestId('marker-KSFO');
  await expect(marker).toHaveAttribute('aria-label', /\bMVFR/);
  await addFavourites(page, ['KSFO']);
  await openTab(page, 'Map');
  await page.getByTestId('map-route').tap();
  await page.getByTestId('route-field').fill('KSFO KOAK');
  await button(page, 'Show the route').tap();
  await page.getByTestId('map-filter').tap();
  await page.getByTestId('only-ifr').tap();
  await button(page, 'Done').tap();

  await page.getByTestId('map-legend').tap();
  await button(page, 'Edit categories').tap();
  await page.getByRole('radio', { name: 'European' }).tap();
  await swatch(page, 'IFR', 'Orange').tap();
  await expect(page.getByText('KSFO: MVFR → IFR')).toBeInViewport();
  await expect(page.getByTestId('marker-KHWD')).toHaveCount(0);

  await context.setOffline(true);
  await save(page);

  await expect(marker).toHaveAttribute('aria-label', /\bIFR/);
  await expect(marker).toHaveCSS('background-image', new RegExp(encodeURIComponent(SWATCHES.orange)));
  await expect(page.getByTestId('marker-KHWD')).toHaveCount(1);
  await expect(page.getByTestId('route-headline').getByRole('img', { name: /^IFR/ })).toHaveCSS(
    'background-color',
    formatRgb(SWATCHES.orange),
  );
  await page.getByTestId('map-legend').tap();
  await expect(page.getByText(/500 ft to under 1,500 ft/)).toBeVisible();
});

test('saving recolours the map with no request, and a double tap leaves only the editor', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('KSFO', '28012KT 10SM BKN008 20/14 A3001');
  await page.goto(`/map?lat=37.6&lon=-122.3&zoom=9&noaa=${noaa.url}`);
  await expect(page.getByTestId('marker-KSFO')).toHaveAttribute('aria-label', /\bIFR/);
  await page.getByTestId('map-legend').tap();
  await button(page, 'Edit categories').tap();
  await page.getByTestId('ceiling-IFR').fill('700');

  const requestsBefore = noaa.requests.length;
  await page.getByTestId('save-rules').evaluate((control: HTMLElement) => {
    control.click();
    control.click();
  });
  await expect(page.getByTestId('marker-KSFO')).toHaveAttribute('aria-label', /\bMVFR/);
  await page.getByTestId('map-legend').tap();
  await expect(page.getByText(/500 ft to under 700 ft/)).toBeVisible();
  expect(noaa.requests).toHaveLength(requestsBefore);
});
