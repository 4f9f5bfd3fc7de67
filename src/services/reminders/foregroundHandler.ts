import * as Notifications from 'expo-notifications';

import { hasKind } from './content';

/**
 * Shows every notification that arrives in the foreground, except a scheduled lift reminder while
 * `isInAppAlertActive()`. Without a handler, expo-notifications shows none.
 */
export function installForegroundHandler(isInAppAlertActive: () => boolean): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !(hasKind(request, ['lift']) && isInAppAlertActive());
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Permits the content's own sound and vibration. It adds neither.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}
