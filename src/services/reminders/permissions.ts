import * as Notifications from 'expo-notifications';

import { createAllChannels, isChannelBlocked } from './channels';
import type { AlertOptions, DeliveryStatus } from './types';

// Both functions read `status`, because on Android `granted` omits the app-level notification
// switch. Android never reports `undetermined`, but its settings list the app before any prompt.

/** Resolves without a prompt if the system no longer allows one. */
export async function requestPermission(): Promise<'granted' | 'denied'> {
  await createAllChannels();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

export async function getDeliveryStatus(options: AlertOptions): Promise<DeliveryStatus> {
  const { status } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.UNDETERMINED) return 'permissionUndetermined';
  if (status === Notifications.PermissionStatus.DENIED) return 'permissionDenied';
  return (await isChannelBlocked(options)) ? 'channelBlocked' : 'available';
}
