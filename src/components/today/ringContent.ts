import type { Countdown } from '../../domain/countdown';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { TimeFormatter } from '../../hooks/useTimeFormatter';
import type { Hold } from '../../state/slices/liftEntrySlice';
import type { ColorName } from '../../theme/colors';
import { formatCountdown, formatMinutesInWords } from '../../utils/formatDuration';
import type { IconName } from '../common/Icon';

/** What the ring shows: either `digits` or an `icon`, with a label and a caption. */
export interface RingContent {
  color: ColorName;
  /** The filled share of the ring, from 0 to 1. */
  progress: number;
  label: string;
  /** Continues `label` on a second line. */
  labelDetail?: string;
  digits?: string;
  icon?: IconName;
  caption: string;
  /** Changes at most once a minute, so that screen readers do not speak each tick. */
  accessibleName: string;
}

function getNextReminderCaption(nextReminderAt: number | null, formatTime: TimeFormatter): string {
  return nextReminderAt === null
    ? 'No reminders scheduled'
    : `Next reminder at ${formatTime(nextReminderAt)}`;
}

export function getCountdownContent(
  countdown: Countdown,
  intervalMs: number,
  formatTime: TimeFormatter,
): RingContent {
  switch (countdown.status) {
    case 'counting': {
      const { dueAt, remainingMs, nextReminderAt } = countdown;
      const caption =
        nextReminderAt === dueAt || remainingMs === 0
          ? `Due at ${formatTime(dueAt)}`
          : getNextReminderCaption(nextReminderAt, formatTime);
      const spokenTime = formatMinutesInWords(Math.ceil(remainingMs / MINUTE_MS));
      return {
        color: 'primary',
        progress: remainingMs / intervalMs,
        label: 'Next lift in',
        digits: formatCountdown(Math.ceil(remainingMs / SECOND_MS)),
        caption,
        accessibleName: `Next lift in ${spokenTime}. ${caption}`,
      };
    }
    case 'overdue': {
      const caption = `Was due at ${formatTime(countdown.dueAt)}`;
      return {
        color: 'error',
        progress: 1,
        label: 'Lift overdue',
        digits: `+${formatCountdown(Math.floor(countdown.overdueMs / SECOND_MS))}`,
        caption,
        accessibleName: `Lift overdue. ${caption}`,
      };
    }
    case 'quiet':
    case 'paused': {
      const isPaused = countdown.status === 'paused';
      const label = isPaused ? 'Paused' : 'Quiet hours';
      const labelDetail = `until ${formatTime(countdown.endAt)}`;
      const caption = getNextReminderCaption(countdown.nextReminderAt, formatTime);
      return {
        color: 'quiet',
        progress: 1,
        label,
        labelDetail,
        icon: isPaused ? 'pause' : 'moon',
        caption,
        accessibleName: `${label} ${labelDetail}. ${caption}`,
      };
    }
  }
}

export function getHoldContent({ startAt, endAt }: Hold, now: number): RingContent {
  const remainingMs = Math.max(0, endAt - now);
  const caption = 'Logs a lift at the end';
  return {
    color: 'primary',
    progress: remainingMs / (endAt - startAt),
    label: 'Keep holding',
    digits: formatCountdown(Math.ceil(remainingMs / SECOND_MS)),
    caption,
    accessibleName: `Keep holding. ${caption}`,
  };
}
