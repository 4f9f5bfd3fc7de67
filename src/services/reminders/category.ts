import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const LIFT_CATEGORY_ID = 'liftReminder';
export const LIFT_DONE_ACTION_ID = 'liftDone';

/** Registers the category that carries the "Lift done" action. Idempotent. */
export async function registerLiftCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(LIFT_CATEGORY_ID, [
    {
      identifier: LIFT_DONE_ACTION_ID,
      buttonTitle: 'Lift done',
      // iOS reports a background response as complete before JavaScript has handled it.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
  ]);
}
