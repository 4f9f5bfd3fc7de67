import type { Locator } from '@playwright/test';

import { waitForStableLayout } from './preview';

const MOVE_STEP_COUNT = 10;

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Touches the centre of `locator`, moves by `deltaX` and releases after `durationMs`. */
export async function performTouch(locator: Locator, { deltaX = 0, durationMs = 0 }) {
  await locator.scrollIntoViewIfNeeded();
  const box = await getBoundingBox(locator);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const page = locator.page();
  const client = await page.context().newCDPSession(page);

  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = [{ x: x + (deltaX * step) / MOVE_STEP_COUNT, y }];
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await page.waitForTimeout(durationMs);
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}

/**
 * Taps `locator` at `widthFraction` of its width, then taps the same position 400 ms later. Page
 * time is paused in between, so the gap does not depend on the speed of the machine.
 */
export async function performDoubleTap(locator: Locator, widthFraction = 0.5) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const box = await getBoundingBox(locator);
  const tapPosition = () =>
    page.touchscreen.tap(box.x + box.width * widthFraction, box.y + box.height / 2);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await tapPosition();
  for (let elapsedMs = 0; elapsedMs < 400; elapsedMs += 50) await page.clock.runFor(50);
  await tapPosition();
  await page.clock.resume();
  await waitForStableLayout(page);
}
