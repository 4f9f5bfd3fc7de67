import { Button } from '../components/common/Button';
import { Footnote } from '../components/common/Footnote';
import { Sheet } from '../components/common/Sheet';
import { DurationOptions } from '../components/today/DurationOptions';
import { createQuietHoursOverride, OVERRIDE_OPTIONS_MIN } from '../domain/quietHours';
import { useClockSelector } from '../hooks/useClockSelector';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import { useAppSelector } from '../state/hooks';
import { selectQuietHoursOverrideUntil } from '../state/slices/countdownSelectors';
import { selectSettings } from '../state/slices/settingsSlice';
import { overrideQuietHours, updateSettings } from '../state/slices/settingsThunks';

export function QuietHoursOverrideScreen() {
  const saveAndGoBack = useSaveAndGoBack();
  const settings = useAppSelector(selectSettings);
  const isOverridden = useClockSelector(selectQuietHoursOverrideUntil) !== null;
  const cancelOverride = () =>
    saveAndGoBack(updateSettings({ quietHoursOverride: null }), 'Quiet hours restored');
  return (
    <Sheet
      title="I'm still up"
      footer={
        isOverridden && (
          <Button label="Cancel staying up" icon="moon" variant="tonal" onPress={cancelOverride} />
        )
      }
    >
      <Footnote>Keep reminders going from now. Your saved quiet hours stay as they are.</Footnote>
      <DurationOptions
        icon="cloudy-night"
        durationsMin={OVERRIDE_OPTIONS_MIN}
        getEndAt={(durationMin, now) =>
          Date.parse(createQuietHoursOverride(settings, durationMin, now).endAt)
        }
        onSelect={(durationMin) =>
          saveAndGoBack(overrideQuietHours(durationMin), 'Reminders keep going')
        }
      />
    </Sheet>
  );
}
