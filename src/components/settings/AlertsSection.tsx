import { Platform } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch } from '../../state/hooks';
import { sendTestReminder, TEST_REMINDER_DELAY_SECONDS } from '../../state/slices/remindersThunks';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';

export function AlertsSection() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { systemSettings } = useServices();
  const { settings, saveSettings } = useSettings();

  async function handleTestPress() {
    const status = await dispatch(sendTestReminder());
    if (status === 'available') {
      showToast({
        type: 'success',
        message: `A test reminder will arrive in ${TEST_REMINDER_DELAY_SECONDS} seconds`,
      });
    } else if (status === 'schedulingFailed') {
      showToast({ type: 'error', message: "Couldn't send the test, try again" });
    } else {
      const onPress = () => void systemSettings.openNotificationSettings();
      showToast({
        type: 'error',
        message: 'Notifications are off',
        actions: [{ label: 'Open settings', onPress }],
      });
    }
  }

  return (
    <>
      <SectionHeader title="Alerts" />
      <RowGroup>
        <SwitchRow
          icon="volume-high"
          title="Sound"
          isOn={settings.sound}
          onChange={(sound) => saveSettings({ sound })}
        />
        <SwitchRow
          icon="phone-portrait"
          title="Vibration"
          isOn={settings.vibrate}
          onChange={(vibrate) => saveSettings({ vibrate })}
        />
        <ListRow
          icon="notifications"
          title="Send a test reminder"
          subtitle="It doesn't log a lift"
          onPress={handleTestPress}
        />
        {Platform.OS === 'android' && (
          <ListRow
            icon="battery-half"
            title="Battery settings"
            subtitle="Battery saving can delay reminders"
            onPress={() => void systemSettings.openBatterySettings()}
          />
        )}
      </RowGroup>
    </>
  );
}
