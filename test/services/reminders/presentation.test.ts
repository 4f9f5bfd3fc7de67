import { createReminderScheduler } from '../../../src/services/reminders/scheduler';
import { describeOnPlatform } from '../../helpers/describeOnPlatform';
import {
  firePendingRequests,
  getTray,
  getTrayBodies,
  resetSystemState,
  systemState,
} from '../../helpers/expoNotificationsMock';
import { ALERT_OPTIONS, FUTURE_FIRE_AT } from '../../helpers/reminderFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);

const IMPORTANCE_HIGH = 6;

const scheduler = createReminderScheduler({ getNow: () => Date.now() });

const SCHEDULE_BY_NAME = {
  'lift reminder': (options) => scheduler.schedule([FUTURE_FIRE_AT], options),
  'immediate lift reminder': (options) => scheduler.presentLiftReminder(options),
  'follow-up': (options) =>
    scheduler.scheduleFollowUps([FUTURE_FIRE_AT, new Date('2099-01-01T12:00Z')], options),
  'final follow-up': (options) => scheduler.scheduleFollowUps([FUTURE_FIRE_AT], options),
  'save failure': (options) => scheduler.presentSaveFailure(options),
  'skin-check reminder': (options) => scheduler.replaceSkinCheckReminders(['08:00'], options),
  'test reminder': (options) => scheduler.scheduleTestReminder(FUTURE_FIRE_AT, options),
};

async function deliverNotification(name, options = ALERT_OPTIONS) {
  await SCHEDULE_BY_NAME[name](options);
  await firePendingRequests();
  return getTray()[0];
}

beforeEach(() => {
  resetSystemState();
  scheduler.setInAppAlertActive(false);
});

describe.each([
  ['lift reminder', 'Time for a pressure relief lift', ['Lift done']],
  ['immediate lift reminder', 'Time for a pressure relief lift', ['Lift done']],
  ['follow-up', 'Reminders have slowed down. Open Sitwell to get back on schedule.', ['Lift done']],
  ['final follow-up', 'Reminders have stopped. Open Sitwell to start them again.', ['Lift done']],
  ['save failure', "Couldn't save, try again", ['Lift done']],
  ['skin-check reminder', 'Time to check your skin', []],
  ['test reminder', 'This is a test reminder', []],
])('%s', (name, expectedBody, expectedActions) => {
  it(`reads "${expectedBody}"`, async () => {
    expect((await deliverNotification(name)).body).toBe(expectedBody);
  });

  it(`has the actions ${JSON.stringify(expectedActions)}`, async () => {
    const { actions } = await deliverNotification(name);

    expect(actions.map(({ buttonTitle }) => buttonTitle)).toEqual(expectedActions);
  });

  it('follows the alert options', async () => {
    const { alert } = await deliverNotification(name, { sound: false, vibrate: true });

    expect(alert).toEqual({ sound: null, vibrates: true });
  });
});

it('says that reminders have stopped in the last follow-up only', async () => {
  const fireTimes = ['10', '12', '14'].map((hour) => new Date(`2099-01-01T${hour}:00Z`));
  await scheduler.scheduleFollowUps(fireTimes, ALERT_OPTIONS);
  await firePendingRequests();

  expect(getTrayBodies().map((body) => body.includes('stopped'))).toEqual([false, false, true]);
});

describe('alert options', () => {
  it.each([
    [
      { sound: true, vibrate: true },
      { sound: 'chime.wav', vibrates: true },
    ],
    [
      { sound: false, vibrate: false },
      { sound: null, vibrates: false },
    ],
  ])('maps %j to %j', async (options, expectedAlert) => {
    expect((await deliverNotification('lift reminder', options)).alert).toEqual(expectedAlert);
  });

  it.each(['lift reminder', 'skin-check reminder'])(
    'plays the chime for a %s after sound is turned off and on',
    async (name) => {
      await SCHEDULE_BY_NAME[name]({ sound: false, vibrate: true });
      await scheduler.cancelAll();

      expect((await deliverNotification(name)).alert.sound).toBe('chime.wav');
    },
  );
});

describe('in the foreground', () => {
  beforeEach(() => {
    systemState.appState = 'active';
    scheduler.setInAppAlertActive(true);
  });

  it('hides a lift reminder while the in-app alert is active', async () => {
    expect(await deliverNotification('lift reminder')).toBeUndefined();
  });

  it('alerts for a lift reminder once the in-app alert is inactive', async () => {
    scheduler.setInAppAlertActive(false);

    expect((await deliverNotification('lift reminder')).alert.sound).toBe('chime.wav');
  });

  it.each([
    'immediate lift reminder',
    'follow-up',
    'final follow-up',
    'save failure',
    'skin-check reminder',
    'test reminder',
  ])('alerts for the %s while the in-app alert is active', async (name) => {
    expect((await deliverNotification(name)).alert.sound).toBe('chime.wav');
  });
});

describeOnPlatform('android', () => {
  it('plays the chime without vibration when only sound is on', async () => {
    const { alert } = await deliverNotification('lift reminder', { sound: true, vibrate: false });

    expect(alert).toEqual({ sound: 'chime.wav', vibrates: false });
  });

  it('uses a channel of high importance', async () => {
    const { request } = await deliverNotification('lift reminder');

    expect(systemState.channels.get(request.trigger.channelId).importance).toBe(IMPORTANCE_HIGH);
  });

  it('handles "Lift done" without opening the app', async () => {
    const { actions } = await deliverNotification('lift reminder');

    expect(actions[0].options).toEqual({ opensAppToForeground: false });
  });
});

describeOnPlatform('ios', () => {
  it('marks a lift reminder as time-sensitive', async () => {
    const { request } = await deliverNotification('lift reminder');

    expect(request.content.interruptionLevel).toBe('timeSensitive');
  });

  it('opens the app for "Lift done"', async () => {
    const { actions } = await deliverNotification('lift reminder');

    expect(actions[0].options).toEqual({ opensAppToForeground: true });
  });
});
