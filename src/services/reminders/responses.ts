import * as Notifications from 'expo-notifications';

import { LIFT_DONE_ACTION_ID } from './category';
import { hasKind } from './content';
import type { ReminderResponse } from './types';

export function parseResponse({
  actionIdentifier,
  notification: { request },
}: Notifications.NotificationResponse): ReminderResponse {
  if (actionIdentifier === LIFT_DONE_ACTION_ID) {
    return { type: 'liftDone', notificationId: request.identifier };
  }
  return { type: 'open', destination: hasKind(request, ['skinCheck']) ? 'BodyMap' : 'Today' };
}

/** Android leaves a notification in the tray after a press on its action. */
export function dismissAnsweredNotification(
  response: Notifications.NotificationResponse,
): Promise<void> {
  return Notifications.dismissNotificationAsync(response.notification.request.identifier);
}

export function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  function forwardResponse(response: Notifications.NotificationResponse): void {
    listener(parseResponse(response));
    void Promise.allSettled([dismissAnsweredNotification(response)]);
  }

  // Subscribing before the read can duplicate a response. The reverse order could lose one.
  const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) forwardResponse(lastResponse);
  return () => subscription.remove();
}
