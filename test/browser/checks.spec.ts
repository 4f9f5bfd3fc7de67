import { expect, type Locator } from '@playwright/test';

import { findAriaViolations, findViolations } from './checks/findViolations';
import { test } from './helpers/fixtures';
import { getControl, openScenario } from './helpers/preview';

// Each test breaks a real screen in one way, to show that the matching check can fail.

function setStyle(locator: Locator, style: Partial<CSSStyleDeclaration>) {
  return locator.evaluate(
    (element, declarations) => void Object.assign(element.style, declarations),
    style,
  );
}

test.beforeEach(({ page }) => openScenario(page, 'typical'));

test('reports a target that is 59 high', async ({ page }) => {
  await setStyle(getControl(page, 'Pause'), { width: '120px', minHeight: '59px' });
  expect(await findViolations(page)).toEqual(['Small target: "Pause" is 120 × 59']);
});

test('reports targets that overlap by 2', async ({ page }) => {
  await setStyle(getControl(page, 'History'), { left: '2px' });
  expect(await findViolations(page)).toEqual(['Overlapping targets: "History" and "Settings"']);
});

test('reports text that is cut off by an ellipsis', async ({ page }) => {
  await setStyle(page.getByText('Open 5 days'), {
    width: '60px',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
  });
  expect(await findViolations(page)).toEqual(['Clipped text: "Open 5 days"']);
});

test('reports text that spills out of its card', async ({ page }) => {
  const card = getControl(page, '18 of 30 lifts today').locator('..');
  await setStyle(card, { height: '80px' });
  expect(await findViolations(page)).toContain('Clipped text: "Last lift at 15:20"');
});

test('reports a control that is partly off the screen', async ({ page }) => {
  await setStyle(getControl(page, 'Lift done'), { left: '30px' });
  expect(await findViolations(page)).toEqual(['Clipped control: "Lift done"']);
});

test('reports a word that is broken across lines', async ({ page }) => {
  await setStyle(page.getByText('Mild · Sacrum'), { width: '45px' });
  expect(await findViolations(page)).toContain('Broken word: "Sacrum"');
});

test("reports digits that reach the ring's stroke", async ({ page }) => {
  await setStyle(page.getByText('19:00'), { fontSize: '92px' });
  expect(await findViolations(page)).toContain('Text outside the ring: "19:00"');
});

test('reports large aria-hidden text just under 4.5:1', async ({ page }) => {
  await setStyle(page.getByText('19:00'), { color: '#777777' });
  expect(await findViolations(page)).toEqual(['Low contrast: "19:00" has 4.48:1']);
});

test("reports text that its parent's opacity fades", async ({ page }) => {
  await setStyle(page.getByText('Last lift at 15:20').locator('..'), { opacity: '0.5' });
  expect(await findViolations(page)).toEqual([
    expect.stringContaining('Low contrast: "Last lift at 15:20"'),
  ]);
});

test('reports content that is scrolled out of view', async ({ page }) => {
  await getControl(page, 'Settings').tap();
  await expect(page.getByText('Version')).not.toBeInViewport();
  await setStyle(page.getByText('Version'), { color: '#FFFFFF' });
  expect(await findViolations(page)).toEqual(['Low contrast: "Version" has 1.00:1']);
});

test('reports an icon button without a name in a sheet', async ({ page }) => {
  await getControl(page, 'Pause').tap();
  await getControl(page, 'Close').evaluate((element) => element.removeAttribute('aria-label'));
  expect(await findViolations(page)).toContain('Unnamed control: <button>');
});

test('reports a name that lacks the visible label', async ({ page }) => {
  await getControl(page, 'Lift done').evaluate((element) => (element.ariaLabel = 'Log'));
  expect(await findViolations(page)).toEqual(['Label not in name: "Log" shows "Lift done"']);
});

test('reports a switch without a state', async ({ page }) => {
  await getControl(page, 'Pause').evaluate((element) => (element.role = 'switch'));
  expect(await findAriaViolations(page)).toEqual([expect.stringContaining('aria-required-attr')]);
});

test('reports a request to another origin', async ({ page, pageErrors }) => {
  const url = 'http://analytics.invalid/event';
  // The route answers inside the browser, so nothing is sent.
  await page.route(url, (route) => route.fulfill({ body: '' }));
  await page.evaluate(async (target) => void (await fetch(target, { mode: 'no-cors' })), url);
  expect(pageErrors.splice(0)).toEqual([`Cross-origin request: ${url}`]);
});

test('reports an uncaught error', async ({ page, pageErrors }) => {
  const errorEvent = page.waitForEvent('pageerror');
  await page.evaluate(() => reportError(new Error('Injected error')));
  await errorEvent;
  expect(pageErrors.splice(0)).toEqual(['Page error: Injected error']);
});
