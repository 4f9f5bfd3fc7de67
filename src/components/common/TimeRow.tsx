import { getTimeOfDay, parseTimeOfDay } from '../../domain/time';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { ListRowProps } from './ListRow';
import { PickerRow } from './PickerRow';

interface TimeRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  timeOfDay: string;
  onChange(timeOfDay: string): void;
}

export function TimeRow({ timeOfDay, onChange, ...rowProps }: TimeRowProps) {
  const formatTime = useTimeFormatter();
  const date = parseTimeOfDay(timeOfDay);
  return (
    <PickerRow
      mode="time"
      date={date}
      value={formatTime(date)}
      onChange={(selectedDate) => onChange(getTimeOfDay(selectedDate))}
      {...rowProps}
    />
  );
}
