import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { DateTimePickerProps } from '../../services/types';
import { ListRow, type ListRowProps } from './ListRow';

interface PickerRowProps
  extends
    Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'value'>,
    Pick<DateTimePickerProps, 'mode' | 'maximumDate'> {
  date: Date;
  onChange(date: Date): void;
}

/** A row that opens the platform's date or time picker. */
export function PickerRow({ mode, date, maximumDate, onChange, ...rowProps }: PickerRowProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(selectedDate: Date) {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <ListRow onPress={openPicker} {...rowProps} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={rowProps.title}
          value={date}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
