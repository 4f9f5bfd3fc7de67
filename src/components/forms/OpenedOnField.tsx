import { endOfDay } from 'date-fns/endOfDay';
import { useController } from 'react-hook-form';

import { getDayKey, parseDayKey } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { formatRelativeDate } from '../../utils/formatDate';
import { PickerRow } from '../common/PickerRow';
import { RowGroup } from '../common/RowGroup';
import { FieldError } from './FieldError';

interface OpenedOnFieldProps {
  latestDayKey: string;
}

export function OpenedOnField({ latestDayKey }: OpenedOnFieldProps) {
  const todayKey = useTodayKey();
  const { field, fieldState } = useController<{ openedOn: string }>({ name: 'openedOn' });
  return (
    <>
      <RowGroup>
        <PickerRow
          mode="date"
          icon="calendar"
          title="First noticed"
          value={formatRelativeDate(field.value, todayKey)}
          date={parseDayKey(field.value)}
          maximumDate={endOfDay(parseDayKey(latestDayKey))}
          onChange={(date) => field.onChange(getDayKey(date))}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
