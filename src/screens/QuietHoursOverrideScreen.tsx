import { Button } from '../components/common/Button';
import { Footnote } from '../components/common/Footnote';
import { RowGroup } from '../components/common/RowGroup';
import { Sheet } from '../components/common/Sheet';
import { QuietHoursOverrideOption } from '../components/today/QuietHoursOverrideOption';
import { OVERRIDE_OPTIONS_MINUTES } from '../domain/quietHours';
import { useClockSelector } from '../hooks/useClockSelector';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import { selectQuietHoursOverrideUntil } from '../state/slices/countdownSelectors';
import { updateSettings } from '../state/slices/settingsThunks';

export function QuietHoursOverrideScreen() {
  const saveAndGoBack = useSaveAndGoBack();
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
      <RowGroup>
        {OVERRIDE_OPTIONS_MINUTES.map((durationMin) => (
          <QuietHoursOverrideOption key={durationMin} durationMin={durationMin} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
