import { createSkinCheck } from '../../dev/scenarios/records';
import { createArea } from '../../src/state/slices/areasThunks';
import {
  selectLastSkinCheckAt,
  selectSkinCheckTimes,
} from '../../src/state/slices/skinChecksSlice';
import { deleteSkinCheck, logSkinCheck } from '../../src/state/slices/skinChecksThunks';
import { createNewArea, getInstant } from '../helpers/domainFixtures';
import { advanceTime, installFakeClock, launchHarness } from '../helpers/storeHarness';

installFakeClock();

const getLastCheckAt = (app) => selectLastSkinCheckAt(app.getState(), Date.now());

it.each([
  [500, 1],
  [3000, 2],
])('with a second press after %d ms stores %d checks', async (delayMs, expectedCount) => {
  const app = await launchHarness();
  await app.runAction(logSkinCheck());
  await advanceTime(delayMs);
  await app.runAction(logSkinCheck());
  expect(selectSkinCheckTimes(app.getState())).toHaveLength(expectedCount);
});

it('returns to a check from last month on undo', async () => {
  const previousAt = getInstant('2026-12-01T08:00');
  const app = await launchHarness({ skinChecks: [createSkinCheck(previousAt)] });
  await app.runAction(deleteSkinCheck(await app.runAction(logSkinCheck())));
  expect(getLastCheckAt(app)).toBe(previousAt);
});

it('counts a new area as the last check', async () => {
  const app = await launchHarness({ skinChecks: [createSkinCheck(getInstant('08:00'))] });
  await app.runAction(createArea(createNewArea({ openedOn: '2027-01-04' })));
  expect(getLastCheckAt(app)).toBe(getInstant('10:00'));
});

it('ignores a check in the future', async () => {
  const app = await launchHarness({ skinChecks: [createSkinCheck(getInstant('11:00'))] });
  expect(getLastCheckAt(app)).toBeUndefined();
});
