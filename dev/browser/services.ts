import AsyncStorage from '@react-native-async-storage/async-storage';

import { setTimeOfDay } from '../../src/domain/time';
import { createAudioService } from '../../src/services/audio';
import type { Scenario } from '../scenarios/scenarios';
import { createMemoryKeyValueStore } from '../standIns/keyValueStore';
import { createStandInServices, type StandInServices } from '../standIns/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserSafeAreaProvider } from './BrowserSafeAreaProvider';

const DEFAULT_SCENARIO_TIME = '15:31';

export interface BrowserServices extends StandInServices {
  advanceClock(durationMs: number): void;
}

declare global {
  interface Window {
    devServices: BrowserServices;
  }
}

/** Without a `scenario`, the services use the browser's own clock and storage. */
export function createBrowserServices(
  scenario: Scenario | undefined,
  fontScale: number,
): BrowserServices {
  const scenarioStart = setTimeOfDay(Date.now(), scenario?.timeOfDay ?? DEFAULT_SCENARIO_TIME);
  let clockOffsetMs = scenario ? scenarioStart.getTime() - Date.now() : 0;
  const services = createStandInServices({
    clock: { getNow: () => Date.now() + clockOffsetMs },
    keyValueStore: scenario
      ? createMemoryKeyValueStore(scenario.createEntries(scenarioStart.getTime()))
      : AsyncStorage,
  });
  scenario?.configureServices?.(services);

  return {
    ...services,
    audio: createAudioService(),
    systemSettings: {
      openBatterySettings: async () => alert('A phone opens its battery settings here.'),
      openNotificationSettings: async () => alert('A phone opens its notification settings here.'),
    },
    DateTimePicker: BrowserDateTimePicker,
    SafeAreaProvider: BrowserSafeAreaProvider,
    useFontScale: () => fontScale,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
