import { isQuietTimeOfDay } from './quietHours';
import type { Settings } from './records';
import { subtractFromTimeOfDay } from './time';

export const SKIN_CHECK_SLOTS = ['morning', 'evening'] as const;
export type SkinCheckSlot = (typeof SKIN_CHECK_SLOTS)[number];

const EVENING_LEAD_TIME_MINUTES = 15;

/**
 * Returns the time of day at which the reminder for `slot` fires. A time inside quiet hours moves
 * to their end (morning) or to just before their start (evening).
 */
export function getSkinCheckReminderTime(settings: Settings, slot: SkinCheckSlot): string {
  const selectedTime = settings[`${slot}CheckTime`];
  if (!isQuietTimeOfDay(settings, selectedTime)) return selectedTime;
  const timeBeforeQuietHours = subtractFromTimeOfDay(
    settings.quietStart,
    EVENING_LEAD_TIME_MINUTES,
  );
  return slot === 'evening' && !isQuietTimeOfDay(settings, timeBeforeQuietHours)
    ? timeBeforeQuietHours
    : settings.quietEnd;
}

/** Returns the distinct times of day of the enabled skin-check reminders. */
export function listSkinCheckReminderTimes(settings: Settings): string[] {
  const enabledSlots = SKIN_CHECK_SLOTS.filter((slot) => settings[`${slot}CheckEnabled`]);
  return [...new Set(enabledSlots.map((slot) => getSkinCheckReminderTime(settings, slot)))];
}
