import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../../domain/forms';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  name: string;
  label: string;
  /** Shown in the character count. Longer text is kept, so that dictation is never cut off. */
  characterLimit?: number;
  /** Takes the height that the rest of the form leaves free. */
  fillsHeight?: boolean;
}

export function TextField({
  name,
  label,
  characterLimit,
  fillsHeight,
  ...inputProps
}: TextFieldProps) {
  const { colors, dark } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const inputColors = {
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : validBorderColor,
  };

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={[styles.field, fillsHeight && styles.filling]}>
      <SplitRow style={styles.labels}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        {characterLimit !== undefined && (
          <ThemedText variant="secondary" color={error ? 'error' : 'onSurfaceVariant'}>
            {`${countCharacters(value)} of ${characterLimit}`}
          </ThemedText>
        )}
      </SplitRow>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        scrollEnabled={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          TEXT_STYLES.body,
          styles.input,
          inputProps.multiline && styles.multiline,
          fillsHeight && styles.filling,
          inputColors,
        ]}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  labels: { paddingHorizontal: SPACING.extraSmall },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderWidth: 1.5,
    borderRadius: RADIUS.medium,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
  filling: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
});
