import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Dimensions, Vibration } from 'react-native';

import { expo as appConfig } from '../../app.json';
import { createNativeServices } from '../../src/services/nativeServices';
import { describeOnPlatform } from '../helpers/describeOnPlatform';
import { firePendingRequests, getTrayBodies, systemState } from '../helpers/expoNotificationsMock';
import { ALERT_OPTIONS, FUTURE_FIRE_AT } from '../helpers/reminderFixtures';

const mockKeepAwakeTags = new Set();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockKeepAwakeTags.delete(tag),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('../helpers/expoNotificationsMock').loadLibrary('expo-notifications'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

/** Like the native players, it plays nothing from the end of its source. */
function mockAudioPlayer() {
  const player = {
    positionSeconds: 0,
    playbackCount: 0,
    async seekTo(seconds) {
      await Promise.resolve();
      player.positionSeconds = seconds;
    },
    play() {
      if (player.positionSeconds === 0) player.playbackCount += 1;
      player.positionSeconds = 1.5;
    },
  };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

let services;

beforeEach(() => {
  jest.clearAllMocks();
  mockKeepAwakeTags.clear();
  services = createNativeServices();
});

describe('createNativeServices', () => {
  it('keeps the splash screen visible', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it('creates no audio player', () => {
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('shows a lift reminder in the foreground before any component mounts', async () => {
    systemState.appState = 'active';
    await services.reminderScheduler.schedule([FUTURE_FIRE_AT], ALERT_OPTIONS);
    await firePendingRequests();

    expect(getTrayBodies()).toEqual(['Time for a pressure relief lift']);
  });
});

describe('audio', () => {
  it('plays the chime from the start on every call', async () => {
    const player = mockAudioPlayer();
    await services.audio.playChime();
    await services.audio.playChime();

    expect(player.playbackCount).toBe(2);
  });

  it('reuses one player', async () => {
    mockAudioPlayer();
    await services.audio.playChime();
    await services.audio.playChime();

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it('mixes with other audio and respects silent mode', async () => {
    mockAudioPlayer();
    await services.audio.playChime();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: false,
    });
  });
});

describe('haptics', () => {
  it('confirms with success feedback', async () => {
    await services.haptics.playConfirmation();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  describeOnPlatform('android', () => {
    it('alerts with three pause and duration pairs', () => {
      services.haptics.playAlert();

      expect(Vibration.vibrate).toHaveBeenCalledWith([0, 400, 250, 400, 250, 400]);
    });
  });

  describeOnPlatform('ios', () => {
    it('alerts with three start delays', () => {
      services.haptics.playAlert();

      expect(Vibration.vibrate).toHaveBeenCalledWith([0, 650, 650]);
    });
  });
});

describe('systemSettings', () => {
  describeOnPlatform('android', () => {
    it("opens the notification settings of the app's package", async () => {
      await services.systemSettings.openNotificationSettings();

      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.settings.APP_NOTIFICATION_SETTINGS',
        { extra: { 'android.provider.extra.APP_PACKAGE': 'app.sitwell' } },
      );
    });

    it('opens the battery optimisation settings', async () => {
      await services.systemSettings.openBatterySettings();

      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
      );
    });
  });

  describeOnPlatform('ios', () => {
    it("opens the app's settings page", async () => {
      await services.systemSettings.openNotificationSettings();

      expect(openSettings).toHaveBeenCalledTimes(1);
    });
  });
});

describe('accessibility', () => {
  it('queues an announcement', () => {
    services.accessibility.announce('Lift logged');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Lift logged',
      { queue: true },
    );
  });

  it('extends a timeout to 30 s for a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(
      async (timeoutMs) => timeoutMs,
    );

    expect(await services.accessibility.getRecommendedTimeoutMs(5000)).toBe(30_000);
  });

  it('returns the timeout that the system recommends', async () => {
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(async (timeoutMs) =>
      Math.max(timeoutMs, 30_000),
    );

    expect(await services.accessibility.getRecommendedTimeoutMs(5000)).toBe(30_000);
  });
});

describe('device', () => {
  it('creates a uuid with expo-crypto', () => {
    expect(services.device.createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
  });

  it('returns the version of the app config', () => {
    expect(services.device.getAppVersion()).toBe(appConfig.version);
  });

  it('reads the time zone on every call', () => {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Singapore' }]);
    services.device.getTimeZone();
    getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);

    expect(services.device.getTimeZone()).toBe('America/Los_Angeles');
  });

  it.each([true, false])('returns the 24-hour clock setting %s', (uses24hourClock) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(services.device.uses24HourClock()).toBe(uses24hourClock);
  });

  it('acquires a keep-awake lock', async () => {
    await services.device.setKeepAwake(true);

    expect(mockKeepAwakeTags.size).toBe(1);
  });

  it('releases the keep-awake lock that it acquired', async () => {
    await services.device.setKeepAwake(true);
    await services.device.setKeepAwake(false);

    expect(mockKeepAwakeTags.size).toBe(0);
  });

  it('hides the splash screen', () => {
    services.device.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('reloads the JavaScript runtime', async () => {
    await services.device.reloadApp();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('useFontScale', () => {
  it('returns the font scale of the window', () => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1.35 } });

    expect(renderHook(services.useFontScale).result.current).toBe(1.35);
  });
});
