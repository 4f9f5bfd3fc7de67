import { expect } from '@playwright/test';
import path from 'node:path';

import { test } from './helpers/fixtures';
import { setColorScheme } from './helpers/preview';
import { SCREEN_STATES } from './states/catalogue';
import { openState } from './states/screenState';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screenshots.png');
const MAX_OUTPUT_BYTES = 500_000;
const SCREENSHOTS = [
  { stateName: 'today', colorScheme: 'light' },
  { stateName: 'body map', colorScheme: 'light' },
  { stateName: 'area form', colorScheme: 'light' },
  { stateName: 'lift log', colorScheme: 'light' },
  { stateName: 'today overdue', colorScheme: 'dark' },
] as const;
const STRIP_CSS = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #D5DCD8 }
  img { border-radius: 36px }`;

test("writes the README's strip of screenshots", async ({ context, page }) => {
  const images: string[] = [];
  for (const { stateName, colorScheme } of SCREENSHOTS) {
    await openState(page, SCREEN_STATES[stateName]);
    await setColorScheme(page, colorScheme);
    await expect(page.locator('[data-paper-ripple]')).toHaveCount(0);
    const screenshot = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  }

  const stripPage = await context.newPage();
  await stripPage.setContent(`<!doctype html><style>${STRIP_CSS}</style>${images.join('')}`);
  const strip = await stripPage.locator('body').screenshot({ path: OUTPUT_PATH });
  expect(strip.byteLength).toBeLessThan(MAX_OUTPUT_BYTES);
});
