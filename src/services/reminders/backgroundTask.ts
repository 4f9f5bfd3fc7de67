import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { dismissAnsweredNotification, parseResponse } from './responses';
import { settleAll } from './settleAll';
import type { ReminderResponse } from './types';

const TASK_NAME = 'reminder-response';

/**
 * Calls `handleResponse` for an action pressed while the Android app is closed or in the
 * background. Call at module scope, because a headless launch mounts no component. The runtime is
 * destroyed 2 s after `handleResponse` settles, so it must await all of its work.
 *
 * Does nothing on iOS, which runs no task for a notification action.
 */
export function registerBackgroundResponseTask(
  handleResponse: (response: ReminderResponse) => Promise<void>,
): void {
  if (Platform.OS !== 'android') return;

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if (!('actionIdentifier' in data)) return;
    await settleAll([handleResponse(parseResponse(data)), dismissAnsweredNotification(data)]);
  });
  void Notifications.registerTaskAsync(TASK_NAME);
}
