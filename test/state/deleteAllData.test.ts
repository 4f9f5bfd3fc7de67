import { deleteAllData } from '../../src/state/slices/appThunks';
import { logLift } from '../../src/state/slices/liftsThunks';
import { sendTestReminder } from '../../src/state/slices/remindersThunks';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';
import { VERSION_1_ENTRIES } from '../helpers/version1Entries';

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchHarness({ entries: { ...VERSION_1_ENTRIES, 'other:key': '1' } });
});

it("removes all of the app's keys and no other", async () => {
  await app.runAction(deleteAllData());
  expect(app.entries).toEqual({ 'other:key': '1' });
});

it('returns the state to a first launch', async () => {
  await app.runAction(deleteAllData());
  expect(app.listAreaRecords()).toEqual([]);
  expect(app.getState()).toMatchObject({
    settings: {
      intervalMin: 30,
      dailyGoal: 30,
      disclaimerAcceptedAt: null,
      firstLaunchOn: '2027-01-08',
    },
    lifts: { utcDays: [] },
    skinChecks: { utcDays: [] },
  });
});

it('removes every notification', async () => {
  setTime('10:15');
  await app.runAction(sendTestReminder());
  await app.runAction(deleteAllData());
  expect(app.notificationCenter.listPending()).toEqual([]);
  expect(app.notificationCenter.listDelivered()).toEqual([]);
  expect(app.notificationCenter.skinCheckTimes).toEqual([]);
});

it('leaves nothing from a save and a rescheduling that were in flight', async () => {
  app.storageFaults.writeDelayMs = 100;
  app.schedulerFaults.delayMs = 1000;
  void app.dispatch(logLift());
  void app.dispatch(deleteAllData());
  await advanceTime(10_000);
  expect(app.entries).toEqual({ 'other:key': '1' });
  expect(app.notificationCenter.listPending()).toEqual([]);
});

it('keeps the settings and the reminders when the app stops after the records are removed', async () => {
  app.storageFaults.writeDelayMs = 100;
  void app.dispatch(deleteAllData());
  await advanceTime(150);
  await app.restartApp();
  expect(app.listLifts()).toEqual([]);
  expect(app.listPendingTimes().slice(0, 2)).toEqual(['10:05', '10:25']);
});

describe.each(Object.keys(VERSION_1_ENTRIES))('interrupted at %s', (key) => {
  beforeEach(async () => {
    app.storageFaults.failingWriteKeys = new RegExp(key);
    await expect(app.runAction(deleteAllData())).rejects.toThrow(key);
    app.storageFaults.failingWriteKeys = undefined;
  });

  it('opens after a restart, with the data that it showed before', async () => {
    const { areas, lifts, settings, skinChecks } = app.getState();
    await app.restartApp();
    expect(app.getState().app.load.status).toBe('ready');
    expect(app.getState()).toMatchObject({ areas, lifts, settings, skinChecks });
  });

  it('finishes on a retry', async () => {
    await app.runAction(deleteAllData());
    expect(app.entries).toEqual({ 'other:key': '1' });
  });
});
