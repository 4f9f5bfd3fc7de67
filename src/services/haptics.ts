import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticsService } from './types';
import { ANDROID_VIBRATION_PATTERN_MS, IOS_VIBRATION_PATTERN_MS } from './vibrationPattern';

export const haptics: HapticsService = {
  playConfirmation: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playAlert: () =>
    Vibration.vibrate(
      Platform.OS === 'android' ? ANDROID_VIBRATION_PATTERN_MS : IOS_VIBRATION_PATTERN_MS,
    ),
};
