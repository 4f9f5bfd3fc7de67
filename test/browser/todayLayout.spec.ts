import { expect } from '@playwright/test';

import { test } from './helpers/fixtures';
import { FONT_SCALES, getControl, VIEWPORTS } from './helpers/preview';
import { getBoundingBox } from './helpers/touch';
import { openState } from './states/screenState';
import { TODAY_STATES } from './states/today';

const FULL_VISIBILITY = { ratio: 0.99 };

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const fontScale of FONT_SCALES) {
    test.describe(`${viewportName} at ${fontScale * 100}% text`, () => {
      test.use({ viewport });

      test('shows "2:00:00" and "Lift done" whole without scrolling', async ({ page }) => {
        await openState(page, TODAY_STATES['today with the longest content'], fontScale);
        await expect(page.getByText('2:00:00')).toBeInViewport(FULL_VISIBILITY);
        await expect(getControl(page, 'Lift done')).toBeInViewport(FULL_VISIBILITY);
      });

      test('shows the whole ring beside a banner and a badge', async ({ page }) => {
        await openState(page, TODAY_STATES['banner for denied permission'], fontScale);
        await expect(page.getByTestId('ring-arc')).toBeInViewport(FULL_VISIBILITY);
      });

      test('keeps the undo toast clear of "Lift done"', async ({ page }) => {
        await openState(page, TODAY_STATES['undo toast'], fontScale);
        const toast = await getBoundingBox(page.getByTestId('toast'));
        const button = await getBoundingBox(getControl(page, 'Lift done'));
        expect(toast.y + toast.height).toBeLessThanOrEqual(button.y);
      });
    });
  }
}
