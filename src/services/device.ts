import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import type { DeviceService } from './types';

const KEEP_AWAKE_TAG = 'sitwell';

export const device: DeviceService = {
  createUuid: () => randomUUID(),
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  hideSplashScreen: () => SplashScreen.hide(),
  reloadApp: () => reloadAppAsync(),
};
