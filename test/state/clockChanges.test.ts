import { createLift, createSkinCheck } from '../../dev/scenarios/records';
import { getDaysOpen } from '../../src/domain/areas';
import { enterForeground, reloadIfTimeZoneChanged } from '../../src/state/slices/appThunks';
import { createArea } from '../../src/state/slices/areasThunks';
import { logLift } from '../../src/state/slices/liftsThunks';
import { handleReminderResponse } from '../../src/state/slices/responseThunks';
import {
  correctFutureTimestamps,
  pauseReminders,
  updateSettings,
} from '../../src/state/slices/settingsThunks';
import { selectLastSkinCheckAt } from '../../src/state/slices/skinChecksSlice';
import { createNewArea, formatTime, getInstant } from '../helpers/domainFixtures';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';

installFakeClock();

const handleLiftDone = () => handleReminderResponse({ type: 'liftDone', notificationId: 'id-1' });

describe('after the clock is set back', () => {
  it('ignores a future lift in the countdown', async () => {
    const app = await launchHarness({ lifts: [createLift(getInstant('08:50'))] });
    await app.runAction(logLift());
    setTime('09:00');
    await app.runAction(enterForeground());
    expect(app.getCountdown().dueAt).toBe(getInstant('09:20'));
    expect(app.listPendingTimes()[0]).toBe('09:20');
  });

  it('ignores a future lift in the double-tap guard', async () => {
    const app = await launchHarness();
    await app.runAction(logLift());
    setTime('09:59:59');
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(2);
  });

  it('stores now as the anchor', async () => {
    const app = await launchHarness({ installedAt: getInstant('15:00') });
    await app.runAction(correctFutureTimestamps());
    setTime('10:10');
    await app.restartApp();
    expect(app.getCountdown().dueAt).toBe(getInstant('10:30'));
  });

  it('counts down from now when the corrected anchor cannot be written', async () => {
    const app = await launchHarness({ installedAt: getInstant('15:00') });
    app.storageFaults.failingWriteKeys = /settings/;
    await app.runAction(correctFutureTimestamps());
    setTime('10:10');
    expect(app.getCountdown().dueAt).toBe(getInstant('10:30'));
  });

  it('ignores a future pause when a headless response reschedules', async () => {
    const app = await launchHarness();
    await app.runAction(pauseReminders(240));
    app.terminateApp();
    setTime('2027-01-07T09:00');
    await app.runAction(handleLiftDone());
    expect(app.listPendingTimes()[0]).toBe('09:30');
  });

  it('loads the lifts of the days that it returns to', async () => {
    const lifts = ['2026-12-01T09:50', '09:00'].map((time) => createLift(getInstant(time)));
    const app = await launchHarness({ lifts });
    setTime('2026-12-01T10:00');
    await app.runAction(enterForeground());
    expect(app.listPendingTimes()[0]).toBe('10:20');
  });

  it('loads the latest skin check when the clock is corrected again', async () => {
    setTime('2026-12-01T10:00');
    const app = await launchHarness({ skinChecks: [createSkinCheck(getInstant('08:00'))] });
    setTime('10:00');
    await app.runAction(enterForeground());
    expect(selectLastSkinCheckAt(app.getState(), Date.now())).toBe(getInstant('08:00'));
  });
});

describe('after a move from Singapore to Los Angeles', () => {
  let app;
  beforeEach(async () => {
    setTimeZone('Asia/Singapore');
    setTime('2027-04-12T01:00Z');
    app = await launchHarness();
    await app.runAction(logLift());
    await app.runAction(createArea(createNewArea({ openedOn: '2027-04-12' })));
    setTimeZone('America/Los_Angeles');
    await app.restartApp();
  });

  it('re-keys the lift to 18:00 on 11 April', () => {
    const [{ at, dayKey }] = app.listLifts();
    expect([dayKey, formatTime(Date.parse(at))]).toEqual(['2027-04-11', '18:00']);
  });

  it('keeps openedOn', () => {
    expect(app.listAreaRecords()[0].area.openedOn).toBe('2027-04-12');
  });

  it('counts 1 day open on 11 April', () => {
    expect(getDaysOpen(app.listAreaRecords()[0].area, '2027-04-11')).toBe(1);
  });

  it('moves quiet hours to the new zone', () => {
    expect(app.listPendingTimes().slice(6, 8)).toEqual(['21:30', '07:30']);
  });
});

describe('reloadIfTimeZoneChanged', () => {
  let app;
  let reloadSnapshots;
  beforeEach(async () => {
    app = await launchHarness();
    setTime('10:07');
    reloadSnapshots = [];
    jest.spyOn(app.device, 'reloadApp').mockImplementation(async () => {
      const hasLift = 'sitwell:lifts:2027-01-08' in app.entries;
      reloadSnapshots.push({ hasLift, firstTime: app.listPendingTimes()[0] });
    });
  });

  it('does nothing in the same zone', async () => {
    await app.runAction(reloadIfTimeZoneChanged());
    expect(reloadSnapshots).toEqual([]);
  });

  it.each([
    ['a press', [logLift(), reloadIfTimeZoneChanged()]],
    ['a response just before it', [handleLiftDone(), reloadIfTimeZoneChanged()]],
    ['a response just after it', [reloadIfTimeZoneChanged(), handleLiftDone()]],
    [
      'a response that opened the app',
      [enterForeground(), reloadIfTimeZoneChanged(), handleLiftDone()],
    ],
  ])('waits for the save and rescheduling of %s', async (_title, actions) => {
    jest.spyOn(app.device, 'getTimeZone').mockReturnValue('Europe/Berlin');
    app.storageFaults.writeDelayMs = 100;
    app.schedulerFaults.delayMs = 100;
    actions.forEach(app.dispatch);
    await advanceTime(5000);
    expect(reloadSnapshots).toEqual([{ hasLift: true, firstTime: '10:37' }]);
  });

  it('waits for a response that arrives while it waits for a rescheduling', async () => {
    jest.spyOn(app.device, 'getTimeZone').mockReturnValue('Europe/Berlin');
    app.schedulerFaults.delayMs = 100;
    await app.runAction(updateSettings({ sound: false }));
    app.storageFaults.writeDelayMs = 500;
    void app.dispatch(reloadIfTimeZoneChanged());
    await advanceTime(150);
    void app.dispatch(handleLiftDone());
    await advanceTime(5000);
    expect(reloadSnapshots).toEqual([{ hasLift: true, firstTime: '10:37' }]);
  });
});
