import { MINUTE_MS } from '../../domain/time';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useSaveAndGoBack } from '../../hooks/useSaveAndGoBack';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { pauseReminders } from '../../state/slices/settingsThunks';
import { formatMinutesInWords } from '../../utils/formatDuration';
import { ListRow } from '../common/ListRow';

interface PauseOptionProps {
  durationMin: number;
}

export function PauseOption({ durationMin }: PauseOptionProps) {
  const formatTime = useTimeFormatter();
  const saveAndGoBack = useSaveAndGoBack();
  const endTime = useClockSelector((_state, now) => formatTime(now + durationMin * MINUTE_MS));
  return (
    <ListRow
      icon="pause"
      title={formatMinutesInWords(durationMin)}
      subtitle={`Until ${endTime}`}
      onPress={() => saveAndGoBack(pauseReminders(durationMin), 'Reminders paused')}
    />
  );
}
