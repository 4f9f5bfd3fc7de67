import { act, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { App } from '../../App';
import { createStoreEntries } from '../../dev/scenarios/records';
import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createStandInServices } from '../../dev/standIns/services';
import { createAppStore } from '../../src/state/store';
import { advanceClock, getInstant, waitForIdle } from './appClock';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

function createTestServices(entries) {
  const services = createStandInServices({
    clock: { getNow: () => Date.now() },
    keyValueStore: createMemoryKeyValueStore(entries),
  });
  for (const name of ['accessibility', 'audio', 'device', 'haptics', 'systemSettings']) {
    for (const method of Object.keys(services[name])) jest.spyOn(services[name], method);
  }
  services.DateTimePicker = function TestPicker(props) {
    return <View testID="picker" {...props} />;
  };
  return services;
}

async function mountApp(services) {
  const store = createAppStore(services);
  render(<App services={services} store={store} />);
  await waitForIdle();
  return store;
}

/**
 * Launches the whole app at the local time `now`. Unless raw `entries` are given, the store holds
 * `contents` and a disclaimer accepted at `installedAt`.
 */
export async function renderApp({
  now = '10:00',
  installedAt = now,
  entries,
  configureServices,
  ...contents
} = {}) {
  jest.useFakeTimers({ now: getInstant(now) });
  const storeEntries =
    entries ?? createStoreEntries({ installedAt: getInstant(installedAt), ...contents });
  const services = createTestServices(storeEntries);
  configureServices?.(services);
  const store = await mountApp(services);
  return {
    ...services,
    store,
    entries: storeEntries,
    async restartApp() {
      screen.unmount();
      await mountApp(services);
    },
  };
}

export async function setAppState(status) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
  await advanceClock(0);
}

/** Sends the app to the background, and brings it back at the local time `time`. */
export async function resumeAppAt(time) {
  await setAppState('background');
  jest.setSystemTime(getInstant(time));
  await setAppState('active');
}
