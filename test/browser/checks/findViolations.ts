import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findLowContrastText } from './contrast';
import { findMisnamedControls, findOverlappingTargets, findSmallTargets } from './controls';
import { listScreenContent } from './screenContent';
import { findBrokenWords, findClippedContent, findTextOutsideRing } from './text';

/** Each check is serialised and run in the page, so it cannot refer to its module's scope. */
const CHECKS = [
  findSmallTargets,
  findOverlappingTargets,
  findMisnamedControls,
  findClippedContent,
  findBrokenWords,
  findTextOutsideRing,
  findLowContrastText,
];

/**
 * Returns one message for each violation on the current screen, scrolled into view or not. All the
 * checks run in one task, so a virtualised list cannot unmount a row while it is being measured.
 */
export function findViolations(page: Page) {
  return page.evaluate<string[]>(`{
    const content = (${listScreenContent})();
    [${CHECKS.join(', ')}].flatMap((check) => check(content));
  }`);
}

/** Returns the roles, states and names that axe finds invalid or missing. */
export async function findAriaViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules([
      'aria-allowed-attr',
      'aria-dialog-name',
      'aria-progressbar-name',
      'aria-required-attr',
      'aria-required-children',
      'aria-required-parent',
      'aria-roles',
      'aria-valid-attr-value',
      'nested-interactive',
      'role-img-alt',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
