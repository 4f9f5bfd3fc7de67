import { Footnote } from '../components/common/Footnote';
import { Sheet } from '../components/common/Sheet';
import { DurationOptions } from '../components/today/DurationOptions';
import { PAUSE_OPTIONS_MIN } from '../domain/settings';
import { MINUTE_MS } from '../domain/time';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import { pauseReminders } from '../state/slices/settingsThunks';

export function PauseScreen() {
  const saveAndGoBack = useSaveAndGoBack();
  return (
    <Sheet title="Pause reminders">
      <Footnote>For time out of your chair. Reminders start again by themselves.</Footnote>
      <DurationOptions
        icon="pause"
        durationsMin={PAUSE_OPTIONS_MIN}
        getEndAt={(durationMin, now) => now + durationMin * MINUTE_MS}
        onSelect={(durationMin) => saveAndGoBack(pauseReminders(durationMin), 'Reminders paused')}
      />
    </Sheet>
  );
}
