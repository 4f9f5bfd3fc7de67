import { startOfMinute } from 'date-fns/startOfMinute';

import { useClockSelector } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatMinutesInWords } from '../../utils/formatDuration';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface DurationOptionsProps {
  icon: IconName;
  durationsMin: readonly number[];
  getEndAt(durationMin: number, now: number): number;
  onSelect(durationMin: number): void;
}

export function DurationOptions({ icon, durationsMin, getEndAt, onSelect }: DurationOptionsProps) {
  const formatTime = useTimeFormatter();
  const minuteStartAt = useClockSelector((_state, now) => startOfMinute(now).getTime());
  return (
    <RowGroup>
      {durationsMin.map((durationMin) => (
        <ListRow
          key={durationMin}
          icon={icon}
          title={formatMinutesInWords(durationMin)}
          subtitle={`Until ${formatTime(getEndAt(durationMin, minuteStartAt))}`}
          onPress={() => onSelect(durationMin)}
        />
      ))}
    </RowGroup>
  );
}
