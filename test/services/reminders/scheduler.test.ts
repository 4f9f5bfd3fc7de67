import { createReminderScheduler } from '../../../src/services/reminders/scheduler';
import {
  firePendingRequests,
  flushPromises,
  getPendingRequests,
  getTrayBodies,
  nativeModules,
  resetSystemState,
} from '../../helpers/expoNotificationsMock';
import { ALERT_OPTIONS, UUID_PATTERN } from '../../helpers/reminderFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);

const scheduler = createReminderScheduler({ getNow: () => Date.now() });

function createTime(utcTime) {
  return new Date(`2027-03-01T${utcTime}Z`);
}

async function getScheduledTimes() {
  return (await scheduler.getScheduled()).map(({ fireAt }) => fireAt);
}

function getPendingBodies() {
  return getPendingRequests().map(({ content }) => content.body);
}

async function scheduleEveryKind() {
  await scheduler.schedule([createTime('10:30')], ALERT_OPTIONS);
  await scheduler.scheduleFollowUps(['12:30', '14:30'].map(createTime), ALERT_OPTIONS);
  await scheduler.scheduleTestReminder(createTime('10:00:05'), ALERT_OPTIONS);
  await scheduler.replaceSkinCheckReminders(['08:00'], ALERT_OPTIONS);
}

beforeEach(() => {
  resetSystemState();
  jest.spyOn(Date, 'now').mockReturnValue(createTime('10:00').getTime());
});

afterEach(() => jest.restoreAllMocks());

describe('schedule', () => {
  it('returns one uuid per time', async () => {
    expect(await scheduler.schedule(['10:30', '11:00'].map(createTime), ALERT_OPTIONS)).toEqual([
      expect.stringMatching(UUID_PATTERN),
      expect.stringMatching(UUID_PATTERN),
    ]);
  });

  it('sets a date trigger at each time', async () => {
    await scheduler.schedule(['10:30', '11:00'].map(createTime), ALERT_OPTIONS);

    expect(getPendingRequests()).toMatchObject([
      { trigger: { type: 'date', timestamp: Date.parse('2027-03-01T10:30Z') } },
      { trigger: { type: 'date', timestamp: Date.parse('2027-03-01T11:00Z') } },
    ]);
  });

  it('skips times less than 2000 ms ahead', async () => {
    await scheduler.schedule(
      ['09:59', '10:00:00.900', '10:00:01.999', '10:00:02'].map(createTime),
      ALERT_OPTIONS,
    );

    expect(await getScheduledTimes()).toEqual([createTime('10:00:02')]);
  });

  it('skips a time that passes during a slow setup', async () => {
    jest
      .spyOn(nativeModules.ExpoNotificationCategoriesModule, 'setNotificationCategoryAsync')
      .mockImplementationOnce(async () => {
        await flushPromises();
        jest.spyOn(Date, 'now').mockReturnValue(createTime('10:00:10').getTime());
      });

    expect(
      await scheduler.schedule(['10:00:05', '10:30'].map(createTime), ALERT_OPTIONS),
    ).toHaveLength(1);
  });

  it('schedules the remaining times before it rejects for a failed one', async () => {
    const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;
    jest
      .spyOn(nativeModules.ExpoNotificationScheduler, 'scheduleNotificationAsync')
      .mockRejectedValueOnce(new Error('Failed to schedule'))
      .mockImplementationOnce(async (...parameters) => {
        await flushPromises();
        return scheduleNotificationAsync(...parameters);
      });

    await expect(
      scheduler.schedule(['10:30', '11:00'].map(createTime), ALERT_OPTIONS),
    ).rejects.toThrow('Failed to schedule');
    expect(await getScheduledTimes()).toEqual([createTime('11:00')]);
  });

  it('schedules every time before it rejects for a failed category', async () => {
    jest
      .spyOn(nativeModules.ExpoNotificationCategoriesModule, 'setNotificationCategoryAsync')
      .mockRejectedValueOnce(new Error('Failed to set category'));

    await expect(scheduler.schedule([createTime('10:30')], ALERT_OPTIONS)).rejects.toThrow(
      'Failed to set category',
    );
    expect(await getScheduledTimes()).toEqual([createTime('10:30')]);
  });
});

describe('getScheduled', () => {
  it('returns the ids and times in ascending order', async () => {
    const ids = await scheduler.schedule(
      ['11:00', '10:30', '11:30'].map(createTime),
      ALERT_OPTIONS,
    );

    expect(await scheduler.getScheduled()).toEqual([
      { notificationId: ids[1], fireAt: createTime('10:30') },
      { notificationId: ids[0], fireAt: createTime('11:00') },
      { notificationId: ids[2], fireAt: createTime('11:30') },
    ]);
  });

  it('omits follow-ups, the test reminder and skin-check reminders', async () => {
    await scheduleEveryKind();

    expect(await getScheduledTimes()).toEqual([createTime('10:30')]);
  });
});

describe('cancelAll', () => {
  it('keeps only the test and skin-check reminders', async () => {
    await scheduleEveryKind();
    await scheduler.cancelAll();

    expect(getPendingBodies()).toEqual(['This is a test reminder', 'Time to check your skin']);
  });

  it('cancels reminders from an earlier launch', async () => {
    await scheduler.schedule([createTime('10:30')], ALERT_OPTIONS);
    await createReminderScheduler({ getNow: () => Date.now() }).cancelAll();

    expect(getPendingRequests()).toEqual([]);
  });

  it('cancels the remaining reminders before it rejects for a failed one', async () => {
    await scheduler.schedule(['10:30', '11:00', '11:30'].map(createTime), ALERT_OPTIONS);
    jest
      .spyOn(nativeModules.ExpoNotificationScheduler, 'cancelScheduledNotificationAsync')
      .mockRejectedValueOnce(new Error('Failed to cancel'));

    await expect(scheduler.cancelAll()).rejects.toThrow('Failed to cancel');
    expect(getPendingRequests()).toHaveLength(1);
  });
});

describe('replaceSkinCheckReminders', () => {
  it('sets a daily trigger at each local time', async () => {
    setTimeZone('Asia/Kolkata');
    await scheduler.replaceSkinCheckReminders(['08:05', '21:30'], ALERT_OPTIONS);

    expect(getPendingRequests()).toMatchObject([
      { trigger: { type: 'daily', hour: 8, minute: 5 } },
      { trigger: { type: 'daily', hour: 21, minute: 30 } },
    ]);
  });

  it('leaves one reminder for each current time', async () => {
    await scheduler.replaceSkinCheckReminders(['08:00', '21:00'], ALERT_OPTIONS);
    await scheduler.replaceSkinCheckReminders(['08:00', '20:00'], ALERT_OPTIONS);

    expect(getPendingRequests().map(({ trigger }) => trigger.hour)).toEqual([8, 20]);
  });

  it('cancels only skin-check reminders when timesOfDay is empty', async () => {
    await scheduler.schedule([createTime('10:30')], ALERT_OPTIONS);
    await scheduler.replaceSkinCheckReminders(['08:00'], ALERT_OPTIONS);
    await scheduler.replaceSkinCheckReminders([], ALERT_OPTIONS);

    expect(getPendingBodies()).toEqual(['Time for a pressure relief lift']);
  });
});

describe('scheduleTestReminder', () => {
  it('replaces a pending test reminder', async () => {
    await scheduler.scheduleTestReminder(createTime('10:00:05'), ALERT_OPTIONS);
    await scheduler.scheduleTestReminder(createTime('10:00:08'), ALERT_OPTIONS);

    expect(getPendingRequests()).toMatchObject([
      { trigger: { timestamp: Date.parse('2027-03-01T10:00:08Z') } },
    ]);
  });

  it('postpones a past time to 2000 ms ahead', async () => {
    await scheduler.scheduleTestReminder(createTime('09:59:59'), ALERT_OPTIONS);

    expect(getPendingRequests()).toMatchObject([
      { trigger: { timestamp: Date.parse('2027-03-01T10:00:02Z') } },
    ]);
  });
});

describe('dismissDelivered', () => {
  it('dismisses lift reminders and follow-ups only', async () => {
    await scheduleEveryKind();
    await firePendingRequests();
    await scheduler.presentLiftReminder(ALERT_OPTIONS);
    await scheduler.presentSaveFailure(ALERT_OPTIONS);
    await scheduler.dismissDelivered();

    expect(getTrayBodies()).toEqual([
      'This is a test reminder',
      'Time to check your skin',
      "Couldn't save, try again",
    ]);
  });
});

describe('clearAllNotifications', () => {
  it('cancels every pending notification', async () => {
    await scheduleEveryKind();
    await scheduler.clearAllNotifications();

    expect(getPendingRequests()).toEqual([]);
  });

  it('dismisses every delivered notification', async () => {
    await scheduleEveryKind();
    await firePendingRequests();
    await scheduler.clearAllNotifications();

    expect(getTrayBodies()).toEqual([]);
  });
});
