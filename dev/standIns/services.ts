import { expo as appConfig } from '../../app.json';
import type { Services } from '../../src/services/types';
import { injectStorageFaults, type StorageFaults } from './keyValueStore';
import { FakeNotificationCenter } from './notificationCenter';
import { createFakeReminderScheduler, type SchedulerFaults } from './reminderScheduler';
import { SimulatedSafeArea } from './SimulatedSafeArea';

export interface StandInServices extends Services {
  notificationCenter: FakeNotificationCenter;
  schedulerFaults: SchedulerFaults;
  storageFaults: StorageFaults;
}

const doNothing = async () => {};

/** Creates the services that the preview and the tests share. */
export function createStandInServices({
  clock,
  keyValueStore,
}: Pick<Services, 'clock' | 'keyValueStore'>): StandInServices {
  const notificationCenter = new FakeNotificationCenter(clock);
  const schedulerFaults: SchedulerFaults = {};
  const storageFaults: StorageFaults = {};
  return {
    notificationCenter,
    schedulerFaults,
    storageFaults,
    clock,
    keyValueStore: injectStorageFaults(keyValueStore, storageFaults),
    reminderScheduler: createFakeReminderScheduler(notificationCenter, clock, schedulerFaults),
    accessibility: {
      announce: doNothing,
      moveFocus: doNothing,
      getRecommendedTimeoutMs: async (timeoutMs) => timeoutMs,
    },
    audio: { playChime: doNothing },
    haptics: { playAlert: doNothing, playConfirmation: doNothing },
    systemSettings: { openBatterySettings: doNothing, openNotificationSettings: doNothing },
    device: {
      createUuid: () => crypto.randomUUID(),
      getAppVersion: () => appConfig.version,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => true,
      setKeepAwake: doNothing,
      hideSplashScreen: doNothing,
      reloadApp: doNothing,
    },
    DateTimePicker: () => null,
    SafeAreaProvider: SimulatedSafeArea,
    useFontScale: () => 1,
  };
}
