import { useController } from 'react-hook-form';

import { addDaysToDayKey } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { TimeRow } from '../common/TimeRow';
import { FieldError } from './FieldError';

interface LiftTimeValues {
  dayKey: string;
  timeOfDay: string;
}

export function LiftTimeFields() {
  const todayKey = useTodayKey();
  const day = useController<LiftTimeValues>({ name: 'dayKey', rules: { deps: 'timeOfDay' } });
  const time = useController<LiftTimeValues>({ name: 'timeOfDay' });
  const dayOptions = [
    { value: todayKey, label: 'Today' },
    { value: addDaysToDayKey(todayKey, -1), label: 'Yesterday' },
  ];
  return (
    <>
      <SegmentedControl
        label="Day"
        options={dayOptions}
        value={day.field.value}
        onChange={day.field.onChange}
      />
      <RowGroup>
        <TimeRow
          icon="time"
          title="Time"
          timeOfDay={time.field.value}
          onChange={time.field.onChange}
        />
      </RowGroup>
      <FieldError message={time.fieldState.error?.message} />
    </>
  );
}
