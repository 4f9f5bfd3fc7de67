import type { ComponentType, PropsWithChildren, RefObject } from 'react';
import type { View } from 'react-native';

import type { ReminderScheduler } from './reminders/types';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
}

export interface AudioService {
  playChime(): Promise<void>;
}

export interface HapticsService {
  /** Plays the short feedback for a logged lift. */
  playConfirmation(): Promise<void>;
  /** Plays the long vibration for a due reminder or a finished hold. */
  playAlert(): void;
}

export interface SystemSettings {
  openNotificationSettings(): Promise<void>;
  /** Android only. */
  openBatterySettings(): Promise<void>;
}

export interface AccessibilityService {
  announce(message: string): void;
  /** Moves screen-reader focus to the view in `viewRef`. */
  moveFocus(viewRef: RefObject<View | null>): void;
  /** Returns `timeoutMs`, extended for a screen reader or the "time to take action" setting. */
  getRecommendedTimeoutMs(timeoutMs: number): Promise<number>;
}

export interface DeviceService {
  createUuid(): string;
  getAppVersion(): string;
  /** Returns the system's current IANA zone, which `Date` may not reflect until a reload. */
  getTimeZone(): string | null;
  uses24HourClock(): boolean;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}

/** The picker is open while it is mounted, and calls exactly one of the two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  accessibility: AccessibilityService;
  audio: AudioService;
  clock: Clock;
  device: DeviceService;
  haptics: HapticsService;
  keyValueStore: KeyValueStore;
  reminderScheduler: ReminderScheduler;
  systemSettings: SystemSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Supplies the app's frame and safe-area insets. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Hook that returns the system text scale, where 1 is the default size. */
  useFontScale(): number;
}
