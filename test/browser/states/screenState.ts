import { expect, type Page } from '@playwright/test';

import { openScenario, waitForStableLayout } from '../helpers/preview';
import type { Step } from '../helpers/steps';

export interface ScreenState {
  /** A key of `SCENARIOS`. The default is "typical". */
  scenario?: string;
  steps?: Step[];
  /** Text that shows that the state has been reached. */
  expectedText: string;
}

export type ScreenStates = Record<string, ScreenState>;

export async function expectStateShown(page: Page, { expectedText }: ScreenState) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

export async function openState(page: Page, state: ScreenState, fontScale = 1) {
  await openScenario(page, state.scenario ?? 'typical', fontScale);
  for (const runStep of state.steps ?? []) await runStep(page);
  await expectStateShown(page, state);
  await waitForStableLayout(page);
}
