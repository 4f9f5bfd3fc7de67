import { registerBackgroundResponseTask } from '../../../src/services/reminders/backgroundTask';
import { createReminderScheduler } from '../../../src/services/reminders/scheduler';
import { describeOnPlatform } from '../../helpers/describeOnPlatform';
import {
  firePendingRequests,
  getTrayBodies,
  nativeModules,
  pressNotificationAction,
  resetSystemState,
  systemState,
} from '../../helpers/expoNotificationsMock';
import { ALERT_OPTIONS, FUTURE_FIRE_AT } from '../../helpers/reminderFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);
jest.mock('expo-task-manager', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-task-manager'),
);

const scheduler = createReminderScheduler({ getNow: () => Date.now() });

async function answerReminderWhileTerminated() {
  const [notificationId] = await scheduler.schedule([FUTURE_FIRE_AT], ALERT_OPTIONS);
  systemState.appState = 'terminated';
  await firePendingRequests();
  await pressNotificationAction('Lift done');
  return notificationId;
}

beforeEach(resetSystemState);

afterEach(() => jest.restoreAllMocks());

describeOnPlatform('android', () => {
  it('passes "Lift done" to handleResponse', async () => {
    const handleResponse = jest.fn(async () => {});
    registerBackgroundResponseTask(handleResponse);
    const notificationId = await answerReminderWhileTerminated();

    expect(handleResponse.mock.calls).toEqual([[{ type: 'liftDone', notificationId }]]);
  });

  it('keeps the task running while handleResponse is pending', async () => {
    registerBackgroundResponseTask(() => new Promise(() => {}));
    await answerReminderWhileTerminated();

    expect(systemState.runningTaskCount).toBe(1);
  });

  it('keeps the task running when the dismissal fails before handleResponse settles', async () => {
    jest
      .spyOn(nativeModules.ExpoNotificationPresenter, 'dismissNotificationAsync')
      .mockRejectedValueOnce(new Error('Failed to dismiss'));
    registerBackgroundResponseTask(() => new Promise(() => {}));
    await answerReminderWhileTerminated();

    expect(systemState.runningTaskCount).toBe(1);
  });

  it('finishes the task after handleResponse resolves', async () => {
    registerBackgroundResponseTask(async () => {});
    await answerReminderWhileTerminated();

    expect(systemState.runningTaskCount).toBe(0);
  });

  it('replaces the answered reminder with a save failure that handleResponse presents', async () => {
    registerBackgroundResponseTask(() => scheduler.presentSaveFailure(ALERT_OPTIONS));
    await answerReminderWhileTerminated();

    expect(getTrayBodies()).toEqual(["Couldn't save, try again"]);
  });
});

describeOnPlatform('ios', () => {
  it('registers no task', () => {
    registerBackgroundResponseTask(async () => {});

    expect(systemState.taskNames.size).toBe(0);
  });
});
