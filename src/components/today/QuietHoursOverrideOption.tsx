import { previewQuietHoursOverride } from '../../domain/settings';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useSaveAndGoBack } from '../../hooks/useSaveAndGoBack';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectCycleInput } from '../../state/slices/countdownSelectors';
import { overrideQuietHours } from '../../state/slices/settingsThunks';
import { formatMinutesInWords } from '../../utils/formatDuration';
import { ListRow } from '../common/ListRow';

interface QuietHoursOverrideOptionProps {
  durationMin: number;
}

export function QuietHoursOverrideOption({ durationMin }: QuietHoursOverrideOptionProps) {
  const formatTime = useTimeFormatter();
  const saveAndGoBack = useSaveAndGoBack();
  const subtitle = useClockSelector((state, now) => {
    const { endAt, hasReminder } = previewQuietHoursOverride(
      selectCycleInput(state, now),
      durationMin,
    );
    return `Until ${formatTime(endAt)}${hasReminder ? '' : ', too short for a reminder'}`;
  });
  return (
    <ListRow
      icon="cloudy-night"
      title={formatMinutesInWords(durationMin)}
      subtitle={subtitle}
      onPress={() => saveAndGoBack(overrideQuietHours(durationMin), 'Reminders keep going')}
    />
  );
}
