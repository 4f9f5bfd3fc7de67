import { backgroundEntered } from '../../src/state/slices/appSlice';
import { completeHold, startHold } from '../../src/state/slices/holdThunks';
import { holdEnded, selectHold } from '../../src/state/slices/liftEntrySlice';
import { advanceTime, installFakeClock, launchHarness } from '../helpers/storeHarness';

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchHarness();
  await app.runAction(startHold(30));
});

it('logs one lift at the end', async () => {
  await advanceTime(30_000);
  await app.runAction(completeHold());
  expect(app.listLifts()).toMatchObject([{ at: '2027-01-08T10:00:30.000Z' }]);
});

it('ends when the write fails', async () => {
  app.storageFaults.failingWriteKeys = /lifts/;
  await expect(app.runAction(completeHold())).rejects.toThrow('Injected write failure');
  expect(selectHold(app.getState())).toBeNull();
});

it.each([
  ['Cancel', holdEnded()],
  ['leaving the app', backgroundEntered()],
])('ends without a lift on %s', async (_title, action) => {
  await advanceTime(5000);
  await app.runAction(action);
  expect(selectHold(app.getState())).toBeNull();
  expect(app.listLifts()).toEqual([]);
});
