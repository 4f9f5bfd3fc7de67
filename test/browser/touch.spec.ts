import { expect } from '@playwright/test';

import { test } from './helpers/fixtures';
import {
  getControl,
  openScenario,
  setViewport,
  VIEWPORTS,
  waitForStableLayout,
} from './helpers/preview';
import { tapControls } from './helpers/steps';
import { getBoundingBox, performDoubleTap, performTouch } from './helpers/touch';

const LONG_PRESS = { durationMs: 1500, deltaX: 5 };
const MILD_DOT_SELECTOR = 'circle[fill="#F5923E"]';

test.beforeEach(({ page }) => openScenario(page, 'typical'));

for (const { offsetX, offsetY, expectedPoint } of [
  { offsetX: 0, offsetY: -30, expectedPoint: 'Sacrum' },
  { offsetX: 0, offsetY: 15, expectedPoint: 'Tailbone' },
  { offsetX: -25, offsetY: 60, expectedPoint: 'Left sit bone' },
]) {
  test(`opens ${expectedPoint} for a tap at (${offsetX}, ${offsetY}) from the sacrum`, async ({
    page,
  }) => {
    await getControl(page, 'Body Map').tap();
    const dot = await getBoundingBox(page.locator(MILD_DOT_SELECTOR).last());
    await page.touchscreen.tap(dot.x + dot.width / 2 + offsetX, dot.y + dot.height / 2 + offsetY);
    await expect(page.getByRole('dialog')).toHaveAccessibleName(expectedPoint);
  });
}

test('opens nothing for a tap far from every point', async ({ page }) => {
  await getControl(page, 'Body Map').tap();
  await page.getByTestId('body-figure').tap({ position: { x: 20, y: 20 } });
  await waitForStableLayout(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("opens a lift's actions once for a swipe on its row", async ({ page }) => {
  await getControl(page, 'History').tap();
  await waitForStableLayout(page);
  await performTouch(getControl(page, '15:20'), { deltaX: -150 });
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Lift at 15:20');

  // Chromium drops a tap that follows a fling at once, so the mouse closes the sheet.
  await getControl(page, 'Close').click();
  await waitForStableLayout(page);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('switches tab for a press of 1500 ms', async ({ page }) => {
  await performTouch(getControl(page, 'Settings'), LONG_PRESS);
  await expect(getControl(page, 'Settings')).toHaveAttribute('aria-selected', 'true');
});

test('logs one lift for a press of 1500 ms on "Lift done"', async ({ page }) => {
  await performTouch(getControl(page, 'Lift done'), LONG_PRESS);
  await expect(getControl(page, '19 of 30 lifts today')).toBeVisible();
});

test('logs no lift for a double tap on a pause option', async ({ page }) => {
  await tapControls('Pause')(page);
  await performDoubleTap(getControl(page, '2 hours'));
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Paused until 17:31/);
  await expect(getControl(page, '18 of 30 lifts today')).toBeVisible();
});

test('deletes nothing for a double tap on "Delete area" in landscape', async ({ page }) => {
  await setViewport(page, VIEWPORTS.landscape);
  await tapControls('Body Map', 'Sacrum', 'Mild')(page);
  await performDoubleTap(getControl(page, 'Delete area'), 0.65);
  await expect(page.getByText('Delete this area?')).toBeVisible();
});
