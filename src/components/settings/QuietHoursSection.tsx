import { useToast } from '../../context/ToastContext';
import type { SettingsChanges } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { TimeRow } from '../common/TimeRow';
import { WakingTimeNotice } from '../common/WakingTimeNotice';

export function QuietHoursSection() {
  const { showToast } = useToast();
  const { settings, saveSettings } = useSettings();

  function saveQuietHours(changes: SettingsChanges) {
    const { quietStart, quietEnd } = { ...settings, ...changes };
    if (quietStart === quietEnd) {
      showToast({ type: 'error', message: "Quiet hours can't start and end at the same time" });
    } else {
      saveSettings(changes);
    }
  }

  return (
    <>
      <SectionHeader title="Sleep" />
      <RowGroup>
        <SwitchRow
          icon="moon"
          title="Quiet hours"
          subtitle="No reminders while you sleep"
          isOn={settings.quietEnabled}
          onChange={(quietEnabled) => saveSettings({ quietEnabled })}
        />
        {settings.quietEnabled && [
          <TimeRow
            key="start"
            icon="bed"
            title="Start"
            timeOfDay={settings.quietStart}
            onChange={(quietStart) => saveQuietHours({ quietStart })}
          />,
          <TimeRow
            key="end"
            icon="sunny"
            title="End"
            timeOfDay={settings.quietEnd}
            onChange={(quietEnd) => saveQuietHours({ quietEnd })}
          />,
        ]}
      </RowGroup>
      <WakingTimeNotice />
    </>
  );
}
