import { isWakingTimeTooShort } from '../../domain/settings';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/slices/settingsSlice';
import { Notice } from './Notice';

/** Appears when the time outside quiet hours is too short for any reminder. */
export function WakingTimeNotice() {
  const isTooShort = isWakingTimeTooShort(useAppSelector(selectSettings));
  if (!isTooShort) return null;
  return (
    <Notice
      title="No reminders will come"
      message="The time outside quiet hours is too short. Shorten your quiet hours or your interval."
    />
  );
}
