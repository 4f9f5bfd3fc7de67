import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { countCharacters } from '../../domain/forms';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';

interface TextFieldProps extends TextInputProps {
  name: string;
  label: string;
  /** Shown in the character count. Longer text is kept, so that dictation is never cut off. */
  characterLimit?: number;
}

export function TextField({ name, label, characterLimit, ...inputProps }: TextFieldProps) {
  const { colors, dark } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  const inputColors = {
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.outline,
  };
  return (
    <View style={styles.field}>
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
          inputColors,
        ]}
        onChangeText={onChange}
        onBlur={onBlur}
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
    borderWidth: 1,
    borderRadius: RADIUS.medium,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
});
