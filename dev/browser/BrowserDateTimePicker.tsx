import { useState } from 'react';

import { ModalDialog } from '../../src/components/common/ModalDialog';
import { getDayKey, getTimeOfDay, parseDayKey, parseTimeOfDay } from '../../src/domain/time';
import type { DateTimePickerProps } from '../../src/services/types';
import { useAppTheme } from '../../src/theme/theme';

const CODECS = {
  date: { format: getDayKey, parse: parseDayKey },
  time: { format: getTimeOfDay, parse: parseTimeOfDay },
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { colors, dark } = useAppTheme();
  const codec = CODECS[mode];
  const [text, setText] = useState(codec.format(value));
  return (
    <ModalDialog
      title={title}
      actions={[
        { label: 'Done', onPress: () => (text ? onConfirm(codec.parse(text)) : onDismiss()) },
        { label: 'Cancel', variant: 'neutral', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      <input
        type={mode}
        aria-label={`${title} ${mode}`}
        value={text}
        max={maximumDate && codec.format(maximumDate)}
        style={{
          height: 62,
          padding: '0 16px',
          border: `1px solid ${colors.outline}`,
          borderRadius: 16,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          font: '22px Figtree_600SemiBold',
        }}
        onChange={(event) => setText(event.target.value)}
      />
    </ModalDialog>
  );
}
