import type { Page } from '@playwright/test';

import { getControl } from './preview';

export type Step = (page: Page) => Promise<unknown>;

const TAP_INTERVAL_MS = 1000;

/** Taps each of the controls in turn, far enough apart in page time not to be a double tap. */
export function tapControls(...labels: string[]): Step {
  return async (page) => {
    for (const label of labels) {
      await page.clock.fastForward(TAP_INTERVAL_MS);
      await getControl(page, label).tap();
    }
  };
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function advanceClock(minutes: number): Step {
  return (page) =>
    page.evaluate((durationMs) => window.devServices.advanceClock(durationMs), minutes * 60_000);
}

export const failWrites: Step = (page) =>
  page.evaluate(() => (window.devServices.storageFaults.failingWriteKeys = /./));

export const delayReads: Step = (page) =>
  page.evaluate(() => (window.devServices.storageFaults.readDelayMs = 3_600_000));

export const failTestReminder: Step = (page) =>
  page.evaluate(() => (window.devServices.schedulerFaults.failingMethod = 'scheduleTestReminder'));
