import {
  getSkinCheckReminderTime,
  SKIN_CHECK_SLOTS,
  type SkinCheckSlot,
} from '../../domain/skinCheckReminders';
import { parseTimeOfDay } from '../../domain/time';
import { useSettings } from '../../hooks/useSettings';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { TimeRow } from '../common/TimeRow';

const SLOT_ROWS = {
  morning: { label: 'Morning', icon: 'partly-sunny' },
  evening: { label: 'Evening', icon: 'cloudy-night' },
} as const;

export function SkinCheckSection() {
  const formatTime = useTimeFormatter();
  const { settings, saveSettings } = useSettings();

  function renderSlot(slot: SkinCheckSlot) {
    const { label, icon } = SLOT_ROWS[slot];
    const isEnabled = settings[`${slot}CheckEnabled`];
    const selectedTime = settings[`${slot}CheckTime`];
    const reminderTime = getSkinCheckReminderTime(settings, slot);
    const movedMessage = `In quiet hours, so it comes at ${formatTime(parseTimeOfDay(reminderTime))}`;
    return [
      <SwitchRow
        key="enabled"
        icon={icon}
        title={`${label} reminder`}
        isOn={isEnabled}
        onChange={(isOn) => saveSettings({ [`${slot}CheckEnabled`]: isOn })}
      />,
      isEnabled && (
        <TimeRow
          key="time"
          icon="time"
          title={`${label} time`}
          subtitle={reminderTime === selectedTime ? undefined : movedMessage}
          timeOfDay={selectedTime}
          onChange={(timeOfDay) => saveSettings({ [`${slot}CheckTime`]: timeOfDay })}
        />
      ),
    ];
  }

  return (
    <>
      <SectionHeader title="Skin checks" />
      <RowGroup>{SKIN_CHECK_SLOTS.map(renderSlot)}</RowGroup>
    </>
  );
}
