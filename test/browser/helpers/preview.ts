import { expect, type Page, type ViewportSize } from '@playwright/test';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};
export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const FONT_SCALES = [1, 2];

const STABLE_FRAME_COUNT = 3;
const TOAST_TIMEOUT_MS = 3_600_000;

/** Opens `scenario` with a phone's safe areas, and with toasts that outlast the test. */
export async function openScenario(page: Page, scenario: string, fontScale = 1) {
  await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}&insets`);
  await page.getByRole('heading').first().waitFor();
  await page.evaluate((timeoutMs) => {
    window.devServices.accessibility.getRecommendedTimeoutMs = async () => timeoutMs;
  }, TOAST_TIMEOUT_MS);
}

/** Resolves once the fonts are loaded and the DOM is unchanged for `STABLE_FRAME_COUNT` frames. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function setViewport(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await expect(page.getByTestId(/^phone-/)).toHaveCSS('width', `${viewport.width}px`);
  await waitForStableLayout(page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.getByTestId(`phone-${colorScheme}`).waitFor();
  // Paper's buttons change colour with a CSS transition.
  await page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}

/** Matches the control whose name is `label`, or is `label` followed by a comma and details. */
export function getControl(page: Page, label: string) {
  const name = new RegExp(`^${label}(,|$)`);
  return page
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }))
    .or(page.getByRole('radio', { name }))
    .or(page.getByRole('switch', { name }));
}
