import { expect } from '@playwright/test';

import { findAriaViolations, findViolations } from './checks/findViolations';
import { test } from './helpers/fixtures';
import {
  COLOR_SCHEMES,
  FONT_SCALES,
  setColorScheme,
  setViewport,
  VIEWPORTS,
} from './helpers/preview';
import { SCREEN_STATES } from './states/catalogue';
import { expectStateShown, openState } from './states/screenState';

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const fontScale of FONT_SCALES) {
    test(`${stateName} has no violations at ${fontScale * 100}% text`, async ({ page }) => {
      await openState(page, state, fontScale);
      if (fontScale === 1) expect.soft(await findAriaViolations(page)).toEqual([]);

      for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
        await setViewport(page, viewport);
        await expectStateShown(page, state);
        for (const colorScheme of COLOR_SCHEMES) {
          await setColorScheme(page, colorScheme);
          expect.soft(await findViolations(page), `${viewportName}, ${colorScheme}`).toEqual([]);
        }
      }
    });
  }
}
