import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';
import { waitForIdle } from './helpers/appClock';
import { describeOnPlatform } from './helpers/describeOnPlatform';
import {
  firePendingRequests,
  getPendingRequests,
  getTray,
  pressNotificationAction,
} from './helpers/expoNotificationsMock';
import { pressButton } from './helpers/userActions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
jest.mock('expo-notifications', () =>
  jest.requireActual('./helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);
jest.mock('expo-task-manager', () =>
  jest.requireActual('./helpers/expoNotificationsMock').loadLibrary('expo-task-manager'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const [Root] = registerRootComponent.mock.lastCall;

async function mountRoot() {
  render(<Root />);
  await waitForIdle();
}

// The entry module creates its store once, so every test shares this one sequence of events.
describe('with the real adapters, after "Lift done" on a reminder while no screen is mounted', () => {
  beforeAll(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T10:00'), advanceTimers: true });
    await mountRoot();
    await pressButton('I understand');
    screen.unmount();

    jest.setSystemTime(new Date('2027-01-08T10:32'));
    await firePendingRequests();
    await pressNotificationAction('Lift done');
  });

  describeOnPlatform('android', () => {
    it('has stored the lift', async () => {
      expect(JSON.parse(await AsyncStorage.getItem('sitwell:lifts:2027-01-08'))).toMatchObject([
        { wasOverdue: true },
      ]);
    });

    it('has scheduled 24 reminders and 24 follow-ups', () => {
      expect(getPendingRequests()).toHaveLength(48);
    });

    it('has emptied the tray', () => {
      expect(getTray()).toEqual([]);
    });
  });

  it('shows one lift when the app opens', async () => {
    await mountRoot();
    expect(
      screen.getByRole('button', { name: '1 of 30 lifts today, 3%, Last lift at 10:32' }),
    ).toBeOnTheScreen();
  });
});
