import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/types';
import { useAppSelector } from '../../state/hooks';
import { selectUses24HourClock } from '../../state/slices/appSlice';
import { useAppTheme } from '../../theme/theme';
import { ModalDialog } from './ModalDialog';

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function AndroidPicker({ mode, value, maximumDate, onConfirm, onDismiss }: DateTimePickerProps) {
  const is24Hour = useAppSelector(selectUses24HourClock);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ mode, title, value, maximumDate, onConfirm, onDismiss }: DateTimePickerProps) {
  const theme = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <ModalDialog
      title={title}
      actions={[
        { label: 'Done', onPress: () => onConfirm(selectedDate) },
        { label: 'Cancel', variant: 'neutral', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={selectedDate}
        maximumDate={maximumDate}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={styles.spinner}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </ModalDialog>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
