import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { enterForeground } from '../../src/state/slices/appThunks';
import { logLift } from '../../src/state/slices/liftsThunks';
import { sendTestReminder } from '../../src/state/slices/remindersThunks';
import { updateSettings } from '../../src/state/slices/settingsThunks';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchHarness();
});

const getStatus = () => app.getState().reminders.status;

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Asserts the complete schedule that follows a change to 10 minutes at 10:00. */
function expectTenMinuteSchedule() {
  const times = app.listPendingTimes();
  expect([times[0], times[1], times.at(-1), times.length]).toEqual(['10:10', '10:20', '14:00', 24]);
  expect(app.listPendingTimes('followUp')).toHaveLength(24);
  expect(getStatus()).toBe('available');
}

it('replaces the series when intervalMin changes', async () => {
  await app.runAction(updateSettings({ intervalMin: 10 }));
  expectTenMinuteSchedule();
});

it('has follow-ups pending after 72 hours without interaction', async () => {
  await app.runAction(updateSettings({ intervalMin: 10 }));
  await advanceTime(72 * HOUR_MS);
  expect(app.listPendingTimes('followUp')).toEqual(['11:10', '13:10', '15:10']);
});

describe('a return to the foreground after unanswered reminders', () => {
  beforeEach(async () => {
    setTime('15:10');
    await app.runAction(enterForeground());
  });

  it('refills the series', () => {
    expect(app.listPendingTimes()).toHaveLength(24);
  });

  it('dismisses the delivered reminders', () => {
    expect(app.listDeliveredKinds()).toEqual([]);
  });
});

it('applies each change of sound to every pending notification', async () => {
  for (const sound of [false, true]) {
    await app.runAction(updateSettings({ sound }));
    const options = app.notificationCenter.listPending().map((pending) => pending.options);
    expect(options).toEqual(Array(48).fill({ sound, vibrate: true }));
  }
});

it('moves a skin-check reminder when quiet hours come to include it', async () => {
  await app.runAction(updateSettings({ morningCheckEnabled: true }));
  await app.runAction(updateSettings({ quietEnd: '09:00' }));
  expect(app.notificationCenter.skinCheckTimes).toEqual(['09:00']);
});

it.each(['permissionDenied', 'channelBlocked'])('reports %s on foreground', async (status) => {
  app.notificationCenter.deliveryStatus = status;
  await app.runAction(enterForeground());
  expect(getStatus()).toBe(status);
});

describe.each(['cancelAll', 'schedule', 'scheduleFollowUps', 'replaceSkinCheckReminders'])(
  'a failure of %s',
  (failingMethod) => {
    beforeEach(async () => {
      app.schedulerFaults.failingMethod = failingMethod;
      await app.runAction(updateSettings({ intervalMin: 10 }));
    });

    it('is reported', () => {
      expect(getStatus()).toBe('schedulingFailed');
    });

    it('is corrected on the next foreground', async () => {
      app.schedulerFaults.failingMethod = undefined;
      await app.runAction(enterForeground());
      expectTenMinuteSchedule();
    });
  },
);

describe('while cancelAll keeps failing', () => {
  beforeEach(() => {
    app.schedulerFaults.failingMethod = 'cancelAll';
  });

  it('refills the series without duplicates', async () => {
    setTime('15:10');
    await app.runAction(enterForeground());
    expect(app.listPendingTimes()).toHaveLength(24);
    expect(new Set(app.listPendingTimes()).size).toBe(24);
  });

  it('schedules the skin-check reminders', async () => {
    await app.runAction(updateSettings({ eveningCheckEnabled: true }));
    expect(app.notificationCenter.skinCheckTimes).toEqual(['21:00']);
  });

  it('stays within 64 pending notifications', async () => {
    await app.runAction(updateSettings({ morningCheckEnabled: true, eveningCheckEnabled: true }));
    for (const time of ['10:01', '10:02', '10:03']) {
      setTime(time);
      await app.runAction(logLift());
    }
    await app.runAction(sendTestReminder());
    const center = app.notificationCenter;
    expect(center.listPending().length + center.skinCheckTimes.length).toBeLessThanOrEqual(64);
  });
});

describe('slow scheduling', () => {
  it('does not delay a save', async () => {
    app.schedulerFaults.delayMs = 5000;
    await app.runAction(updateSettings({ sound: false }));
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(1);
  });

  it.each([400, 5000, 40_000, 70_000])(
    'ends in the latest schedule after overlapping changes at %d ms a call',
    async (delayMs) => {
      app.schedulerFaults.delayMs = delayMs;
      for (const intervalMin of [120, 15, 45, 10]) {
        await app.runAction(updateSettings({ intervalMin }));
        await advanceTime(300);
      }
      await advanceTime(9 * MINUTE_MS);
      expectTenMinuteSchedule();
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it('shares one run among the changes that wait', async () => {
    app.schedulerFaults.delayMs = 1000;
    const cancelAll = jest.spyOn(app.reminderScheduler, 'cancelAll');
    for (const intervalMin of [120, 15, 45, 10])
      await app.runAction(updateSettings({ intervalMin }));
    await advanceTime(MINUTE_MS);
    expect(cancelAll).toHaveBeenCalledTimes(2);
  });

  it.each(['cancelAll', 'schedule'])(
    'corrects a %s that completes after a later run',
    async (method) => {
      const callMethod = app.reminderScheduler[method];
      const { promise, resolve } = createDeferred();
      jest.spyOn(app.reminderScheduler, method).mockImplementationOnce(async (...parameters) => {
        await promise;
        return callMethod(...parameters);
      });
      await app.runAction(updateSettings({ intervalMin: 45 }));
      await app.runAction(updateSettings({ intervalMin: 10 }));
      await advanceTime(2 * MINUTE_MS);
      resolve();
      await advanceTime(0);
      expectTenMinuteSchedule();
    },
  );
});

describe('a schedule call that never settles', () => {
  beforeEach(async () => {
    jest.spyOn(app.reminderScheduler, 'schedule').mockReturnValueOnce(createDeferred().promise);
    await app.runAction(updateSettings({ intervalMin: 10 }));
  });

  it('is reported after 15 s', async () => {
    await advanceTime(15_000);
    expect(getStatus()).toBe('schedulingFailed');
  });

  it('is retried on the next foreground', async () => {
    void app.dispatch(enterForeground());
    await advanceTime(MINUTE_MS);
    expectTenMinuteSchedule();
  });
});

describe('sendTestReminder', () => {
  it('schedules one notification that a lift does not cancel', async () => {
    await app.runAction(sendTestReminder());
    await app.runAction(logLift());
    expect(app.listPendingTimes('test')).toEqual(['10:00']);
  });

  it('returns the reason when notifications are blocked', async () => {
    app.notificationCenter.deliveryStatus = 'channelBlocked';
    expect(await app.runAction(sendTestReminder())).toBe('channelBlocked');
  });

  it('returns schedulingFailed when the call rejects', async () => {
    app.schedulerFaults.failingMethod = 'scheduleTestReminder';
    expect(await app.runAction(sendTestReminder())).toBe('schedulingFailed');
  });
});
