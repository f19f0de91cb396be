// Real touch gestures, which Playwright's own API lacks.
import type { Locator, Page } from '@playwright/test';

const STEPS = 16;
const FRAME_MS = 16;
/** A finger rests a moment before it lifts, or it would fling. */
const REST_MS = 200;

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragFinger(
  page: Page,
  from: { x: number; y: number },
  { x: dx = 0, y: dy = 0, holdMs = 0 },
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEPS; step++) {
    const point = { x: from.x + (dx * step) / STEPS, y: from.y + (dy * step) / STEPS };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(REST_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
