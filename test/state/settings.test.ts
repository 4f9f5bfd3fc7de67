import { deleteLift, logLift } from '../../src/state/slices/liftsThunks';
import {
  acceptDisclaimer,
  overrideQuietHours,
  pauseReminders,
  resumeReminders,
  stepDailyGoal,
  updateSettings,
} from '../../src/state/slices/settingsThunks';
import { getInstant } from '../helpers/domainFixtures';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';

installFakeClock();

describe('first launch', () => {
  it('schedules nothing before the disclaimer is accepted', async () => {
    const app = await launchHarness({ entries: {} });
    expect(app.notificationCenter.listPending()).toEqual([]);
  });

  it('starts the reminders from the acceptance', async () => {
    const app = await launchHarness({ entries: {} });
    setTime('10:04');
    await app.runAction(acceptDisclaimer());
    expect(app.listPendingTimes()[0]).toBe('10:34');
  });

  it('stores the version', async () => {
    const app = await launchHarness({ entries: {} });
    await app.runAction(acceptDisclaimer());
    expect(app.entries['sitwell:version']).toBe('1');
  });

  it('reports a denied permission', async () => {
    const app = await launchHarness({ entries: {} });
    app.notificationCenter.deliveryStatus = 'permissionUndetermined';
    app.notificationCenter.promptResult = 'permissionDenied';
    await app.runAction(acceptDisclaimer());
    expect(app.getState().reminders.status).toBe('permissionDenied');
  });

  it.each([/version/, /settings/])(
    'stays on the disclaimer when writing %s fails',
    async (keys) => {
      const app = await launchHarness({ entries: {} });
      app.storageFaults.failingWriteKeys = keys;
      await expect(app.runAction(acceptDisclaimer())).rejects.toThrow('Injected write failure');
      expect(app.getState()).toMatchObject({
        settings: { disclaimerAcceptedAt: null },
        reminders: { isRequestingPermission: false },
      });
    },
  );
});

it('restarts from 10:25 when the interval changes after a lift at 10:00', async () => {
  const app = await launchHarness();
  await app.runAction(logLift());
  setTime('10:25');
  await app.runAction(updateSettings({ intervalMin: 10 }));
  expect(app.getCountdown().remainingMs).toBe(600_000);
  expect(app.listPendingTimes().slice(0, 2)).toEqual(['10:35', '10:45']);
});

it('applies each of three overlapping goal steps', async () => {
  const app = await launchHarness();
  await Promise.all([1, 1, 1].map(stepDailyGoal).map(app.runAction));
  expect(app.getState().settings.dailyGoal).toBe(33);
});

describe('a 2-hour pause from 10:00', () => {
  let app;
  beforeEach(async () => {
    app = await launchHarness();
    await app.runAction(pauseReminders(120));
    setTime('10:40');
  });

  it('has the reminders after it scheduled', () => {
    expect(app.listPendingTimes().slice(0, 2)).toEqual(['12:30', '13:00']);
  });

  it('survives a restart', async () => {
    await app.restartApp();
    expect(app.getCountdown()).toMatchObject({ status: 'paused', endAt: getInstant('12:00') });
  });

  it.each([
    ['Resume', resumeReminders()],
    ['a lift', logLift()],
  ])('ends on %s', async (_title, action) => {
    await app.runAction(action);
    expect(app.listPendingTimes()[0]).toBe('11:10');
  });

  it('continues after undo of the lift that ended it', async () => {
    await app.runAction(logLift());
    await app.runAction(deleteLift(app.listLifts()[0]));
    expect(app.listPendingTimes()[0]).toBe('12:30');
  });

  it('continues after a change of interval', async () => {
    await app.runAction(updateSettings({ intervalMin: 10 }));
    expect(app.listPendingTimes()[0]).toBe('12:10');
  });
});

it('ends a pause with a later lift when both wait behind a slow write', async () => {
  const app = await launchHarness();
  app.storageFaults.writeDelayMs = 2000;
  for (const action of [updateSettings({ sound: false }), pauseReminders(240), logLift()]) {
    void app.dispatch(action);
    await advanceTime(500);
  }
  await advanceTime(10_000);
  expect(app.listPendingTimes()[0]).toBe('10:30');
});

describe('a 1-hour override from 23:05', () => {
  let app;
  beforeEach(async () => {
    setTime('23:05');
    app = await launchHarness();
    await app.runAction(overrideQuietHours(60));
  });

  it('survives a restart', async () => {
    await app.restartApp();
    expect(app.listPendingTimes().slice(0, 3)).toEqual(['23:35', '00:05', '07:30']);
  });

  it('keeps the saved quiet hours', () => {
    expect(app.getState().settings).toMatchObject({ quietStart: '22:00', quietEnd: '07:00' });
  });

  it('can be cancelled', async () => {
    await app.runAction(updateSettings({ quietHoursOverride: null }));
    expect(app.listPendingTimes()[0]).toBe('07:30');
  });
});
