import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import { useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { accessibility } from './accessibility';
import { createAudioService } from './audio';
import { device } from './device';
import { haptics } from './haptics';
import { createReminderScheduler } from './reminders/scheduler';
import { systemSettings } from './systemSettings';
import type { Clock, Services } from './types';

const clock: Clock = { getNow: () => Date.now() };

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/**
 * Call once, at module scope. Installs the foreground notification handler and keeps the splash
 * screen visible until `device.hideSplashScreen()`.
 */
export function createNativeServices(): Omit<Services, 'DateTimePicker'> {
  void SplashScreen.preventAutoHideAsync();

  return {
    accessibility,
    audio: createAudioService(),
    clock,
    device,
    haptics,
    keyValueStore: AsyncStorage,
    reminderScheduler: createReminderScheduler(clock),
    systemSettings,
    SafeAreaProvider,
    useFontScale,
  };
}
