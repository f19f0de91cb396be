import { expect, test } from './support/test';

test('Acceptance check 9: Cloud View', async ({ page }) => {
  await page.goto('/airport/EGLL?weather=fixed');
  await expect(page.getByText(/FEW020 SCT045CB OVC090/)).toBeVisible();
  await page.getByRole('button', { name: 'Cloud View' }).tap();

  const view = page.getByRole('img', { name: /^Side view of the sky/ });
  const bands = view.getByTestId('cloud-band');
  await expect(bands).toHaveText(['FEW 2,000 ft', 'SCT 4,500 ft CB', 'OVC 9,000 ft']);
  await expect(view.getByText('CB', { exact: true })).toBeVisible();
  const ceiling = view.getByTestId('ceiling-line');
  await expect(ceiling).toHaveText('Ceiling 9,000 ft');
  const bottomOf = (shape) => shape.evaluate((element) => element.getBoundingClientRect().bottom);
  expect(await bottomOf(ceiling.locator('line'))).toBeCloseTo(
    await bottomOf(bands.last().locator('path')),
    0,
  );
});

test('tells a clear sky from one that was not reported, is old, or has no report', async ({ page }) => {
  for (const [icao, ...texts] of [
    ['LFPG', 'Sky clear', /^CAVOK: no cloud below 5,000 ft/],
    ['KTRK', 'Sky not reported'],
    ['KOAK', 'Stale', /^Observed .* 2 h.* ago$/],
    ['LOWS', 'No report'],
  ]) {
    await page.goto(`/airport/${icao}/clouds?weather=fixed`);
    for (const text of texts) await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});
