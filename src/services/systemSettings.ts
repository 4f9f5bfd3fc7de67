import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from './types';

/** On Android, each promise stays pending until the user returns, and a call before then rejects. */
export const systemSettings: SystemSettings = {
  async openNotificationSettings() {
    if (Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package },
      });
    } else {
      await openSettings();
    }
  },

  async openBatterySettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
