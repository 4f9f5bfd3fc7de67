import type { CycleInput } from './cycle';
import { calculateDefaultDailyGoal } from './goal';
import { createQuietHoursOverride, getWakingMinutes, isQuietTime } from './quietHours';
import type { Period, Settings } from './records';
import { getNextReminderAt } from './reminderTimes';
import { getDayKey, MINUTE_MS, toIsoString } from './time';

export const PAUSE_OPTIONS_MINUTES = [30, 60, 120, 240] as const;

export type SettingsChanges = Partial<Settings>;

export function createDefaultSettings(now: number): Settings {
  const schedule = {
    intervalMin: 30,
    quietEnabled: true,
    quietStart: '22:00',
    quietEnd: '07:00',
  } as const;
  return {
    ...schedule,
    dailyGoal: calculateDefaultDailyGoal(schedule),
    isDailyGoalCustom: false,
    sound: true,
    vibrate: true,
    disclaimerAcceptedAt: null,
    cycleAnchor: toIsoString(now),
    firstLaunchOn: getDayKey(now),
    pause: null,
    quietHoursOverride: null,
    holdDurationSeconds: null,
    morningCheckEnabled: false,
    morningCheckTime: '08:00',
    eveningCheckEnabled: false,
    eveningCheckTime: '21:00',
  };
}

/** Applies `changes` and updates the fields that depend on them. */
export function applySettingsChanges(
  settings: Settings,
  changes: SettingsChanges,
  now: number,
): Settings {
  const next = { ...settings, ...changes };
  if (next.intervalMin !== settings.intervalMin) next.cycleAnchor = toIsoString(now);
  if (isQuietTime(settings, now) && !isQuietTime(next, now)) next.cycleAnchor = toIsoString(now);
  if (!next.isDailyGoalCustom) next.dailyGoal = calculateDefaultDailyGoal(next);
  if (!next.quietEnabled) next.quietHoursOverride = null;
  return next;
}

export function getPauseChanges(durationMin: number, now: number): SettingsChanges {
  return {
    pause: { startAt: toIsoString(now), endAt: toIsoString(now + durationMin * MINUTE_MS) },
  };
}

export function getResumeChanges(now: number): SettingsChanges {
  return { pause: null, cycleAnchor: toIsoString(now) };
}

export function getQuietHoursOverrideChanges(
  settings: Settings,
  durationMin: number,
  now: number,
): SettingsChanges {
  const quietHoursOverride = createQuietHoursOverride(settings, durationMin, now);
  return isQuietTime(settings, now)
    ? { quietHoursOverride, ...getResumeChanges(now) }
    : { quietHoursOverride };
}

/** Returns when an override of `durationMin` would end, and whether a reminder falls inside it. */
export function previewQuietHoursOverride(input: CycleInput, durationMin: number) {
  const { settings, now } = input;
  const endAt = Date.parse(createQuietHoursOverride(settings, durationMin, now).endAt);
  const changes = getQuietHoursOverrideChanges(settings, durationMin, now);
  const nextReminderAt = getNextReminderAt({ ...input, settings: { ...settings, ...changes } });
  return { endAt, hasReminder: nextReminderAt !== null && nextReminderAt <= endAt };
}

/** Returns the changes that discard timestamps left in the future by a clock that was set back. */
export function getClockCorrectionChanges(settings: Settings, now: number): SettingsChanges {
  const startsInFuture = (period: Period | null) => !!period && Date.parse(period.startAt) > now;
  const changes: SettingsChanges = {};
  if (Date.parse(settings.cycleAnchor) > now) changes.cycleAnchor = toIsoString(now);
  if (startsInFuture(settings.pause)) changes.pause = null;
  if (startsInFuture(settings.quietHoursOverride)) changes.quietHoursOverride = null;
  return changes;
}

export function needsClockCorrection(settings: Settings, now: number): boolean {
  return Object.keys(getClockCorrectionChanges(settings, now)).length > 0;
}

export function isWakingTimeTooShort(settings: Settings): boolean {
  return getWakingMinutes(settings) <= settings.intervalMin;
}
