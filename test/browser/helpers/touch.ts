import type { Locator } from '@playwright/test';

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
