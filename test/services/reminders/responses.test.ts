import { createReminderScheduler } from '../../../src/services/reminders/scheduler';
import {
  firePendingRequests,
  getTrayBodies,
  pressNotificationAction,
  pressNotificationBody,
  resetSystemState,
  systemState,
} from '../../helpers/expoNotificationsMock';
import { ALERT_OPTIONS, FUTURE_FIRE_AT, UUID_PATTERN } from '../../helpers/reminderFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);

const scheduler = createReminderScheduler({ getNow: () => Date.now() });

async function deliverLiftReminder() {
  const [notificationId] = await scheduler.schedule([FUTURE_FIRE_AT], ALERT_OPTIONS);
  await firePendingRequests();
  return notificationId;
}

function collectResponses() {
  const responses = [];
  scheduler.subscribeToResponses((response) => responses.push(response));
  return responses;
}

beforeEach(resetSystemState);

it('reports "Lift done" with the id of the reminder', async () => {
  const responses = collectResponses();
  const notificationId = await deliverLiftReminder();
  await pressNotificationAction('Lift done');

  expect(responses).toEqual([{ type: 'liftDone', notificationId }]);
});

it('opens Today for a press on the body of a lift reminder', async () => {
  const responses = collectResponses();
  await deliverLiftReminder();
  await pressNotificationBody();

  expect(responses).toEqual([{ type: 'open', destination: 'Today' }]);
});

it('opens BodyMap for a press on a skin-check reminder', async () => {
  const responses = collectResponses();
  await scheduler.replaceSkinCheckReminders(['08:00'], ALERT_OPTIONS);
  await firePendingRequests();
  await pressNotificationBody();

  expect(responses).toEqual([{ type: 'open', destination: 'BodyMap' }]);
});

it('reports the response that launched the app', async () => {
  const notificationId = await deliverLiftReminder();
  systemState.appState = 'terminated';
  await pressNotificationAction('Lift done');

  expect(collectResponses()).toEqual([{ type: 'liftDone', notificationId }]);
});

it('does not replay a response after clearLastResponse', async () => {
  await deliverLiftReminder();
  await pressNotificationAction('Lift done');
  scheduler.clearLastResponse();

  expect(collectResponses()).toEqual([]);
});

it('does not call an unsubscribed listener', async () => {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToResponses(listener);
  unsubscribe();
  await deliverLiftReminder();
  await pressNotificationAction('Lift done');

  expect(listener).not.toHaveBeenCalled();
});

it('reports a new uuid for each retry of a failed save', async () => {
  const responses = collectResponses();
  await scheduler.presentSaveFailure(ALERT_OPTIONS);
  await pressNotificationAction('Lift done');
  await scheduler.presentSaveFailure(ALERT_OPTIONS);
  await pressNotificationAction('Lift done');

  const distinctIds = new Set(responses.map(({ notificationId }) => notificationId));
  expect([...distinctIds]).toEqual([
    expect.stringMatching(UUID_PATTERN),
    expect.stringMatching(UUID_PATTERN),
  ]);
});

it('dismisses a save failure after a press on its action', async () => {
  collectResponses();
  await scheduler.presentSaveFailure(ALERT_OPTIONS);
  await pressNotificationAction('Lift done');

  expect(getTrayBodies()).toEqual([]);
});
