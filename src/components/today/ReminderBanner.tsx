import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectReminderStatus } from '../../state/slices/remindersSlice';
import {
  requestNotificationPermission,
  rescheduleReminders,
} from '../../state/slices/remindersThunks';
import { Notice } from '../common/Notice';

/** Says why notifications cannot be delivered and offers the fix. Renders nothing when they can. */
export function ReminderBanner() {
  const dispatch = useAppDispatch();
  const { systemSettings } = useServices();
  const status = useAppSelector(selectReminderStatus);
  if (status === 'available') return null;

  const openSettings = {
    label: 'Open settings',
    onPress: () => void systemSettings.openNotificationSettings(),
  };
  const problems = {
    permissionDenied: { title: 'Notifications are off', action: openSettings },
    channelBlocked: { title: 'Lift notifications are blocked', action: openSettings },
    permissionUndetermined: {
      title: 'Notifications are off',
      action: {
        label: 'Allow notifications',
        onPress: () => void dispatch(requestNotificationPermission()),
      },
    },
    schedulingFailed: {
      title: "Couldn't schedule reminders",
      action: { label: 'Try again', onPress: () => void dispatch(rescheduleReminders()) },
    },
  };
  return (
    <Notice
      icon="notifications-off"
      message="Reminders only appear while the app is open."
      {...problems[status]}
    />
  );
}
