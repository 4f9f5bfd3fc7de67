import { getDeliveryStatus, requestPermission } from '../../../src/services/reminders/permissions';
import { describeOnPlatform } from '../../helpers/describeOnPlatform';
import { blockChannel, resetSystemState, systemState } from '../../helpers/expoNotificationsMock';
import { ALERT_OPTIONS } from '../../helpers/reminderFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);

beforeEach(resetSystemState);

it.each(['granted', 'denied'])('returns the prompt answer "%s"', async (promptAnswer) => {
  systemState.promptAnswer = promptAnswer;

  expect(await requestPermission()).toBe(promptAnswer);
});

it('reports available when permission is granted and no channel exists yet', async () => {
  systemState.permission = 'granted';

  expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('available');
});

it('reports permissionDenied after permission is withdrawn', async () => {
  await requestPermission();
  systemState.permission = 'denied';

  expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('permissionDenied');
});

describeOnPlatform('ios', () => {
  it('reports permissionUndetermined before the prompt', async () => {
    expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('permissionUndetermined');
  });
});

describeOnPlatform('android', () => {
  it('reports permissionDenied before the prompt', async () => {
    expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('permissionDenied');
  });

  it('creates the four channels before the prompt', async () => {
    await requestPermission();

    expect(systemState.channelCountAtPrompt).toBe(4);
  });

  it('reports permissionDenied when the app-level switch is off despite the permission', async () => {
    await requestPermission();
    systemState.areNotificationsEnabled = false;

    expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('permissionDenied');
  });

  it('reports channelBlocked when the channel for the options is blocked', async () => {
    await requestPermission();
    blockChannel('Reminders with sound and vibration');

    expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('channelBlocked');
  });

  it('reports available when another channel is blocked', async () => {
    await requestPermission();
    blockChannel('Silent reminders');

    expect(await getDeliveryStatus(ALERT_OPTIONS)).toBe('available');
  });
});
