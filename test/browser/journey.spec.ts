import { expect } from '@playwright/test';

import { test } from './helpers/fixtures';
import { getControl } from './helpers/preview';
import { tapControls } from './helpers/steps';

test("keeps a new user's lift, interval and countdown after a reload", async ({ page }) => {
  const ring = page.getByRole('timer');

  await test.step('accept the disclaimer at 12:00', async () => {
    await page.goto('/');
    await tapControls('I understand')(page);
    await expect(ring).toContainText('30:00');
  });

  await test.step('log a lift at 12:05 and undo it', async () => {
    await page.clock.setFixedTime('2027-01-08T12:05:00Z');
    await tapControls('Lift done')(page);
    await tapControls('Undo')(page);
    await expect(page.getByText('No lifts yet today')).toBeVisible();
    await expect(ring).toContainText('25:00');
  });

  await test.step('log a lift and set the interval to 10 minutes', async () => {
    await tapControls('Lift done')(page);
    await tapControls('Settings')(page);
    await tapControls('10 min')(page);
    await tapControls('Today')(page);
    await expect(ring).toContainText('10:00');
  });

  await test.step('become overdue', async () => {
    await page.clock.setFixedTime('2027-01-08T12:15:20Z');
    await expect(ring).toContainText('+00:20');
  });

  await test.step('reload', async () => {
    await page.reload();
    await expect(ring).toHaveAccessibleName('Lift overdue. Was due at 12:15');
    await expect(getControl(page, '1 of 90 lifts today')).toContainText('Last lift at 12:05');
    await tapControls('Settings')(page);
    await expect(getControl(page, '10 min')).toBeChecked();
  });
});
