import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';

const MIN_OPTION_TEXT_WIDTH = 56;

export interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string; accessibleName?: string; badge?: ReactNode }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among tiles that wrap onto as many rows as they need. */
export function OptionGrid<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { fontScale } = useLayoutMetrics();
  const minWidth = MIN_OPTION_TEXT_WIDTH * fontScale + 2 * SPACING.small;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.accessibleName ?? option.label}
          aria-checked={option.value === value}
          color={option.value === value ? 'primary' : 'surfaceVariant'}
          style={[styles.option, { minWidth }]}
          onPress={() => onChange(option.value)}
        >
          <ThemedText
            isCentered
            variant="bodyStrong"
            color={option.value === value ? 'onPrimary' : 'onSurface'}
          >
            {option.label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, padding: SPACING.medium },
  option: { flexGrow: 1, maxWidth: '100%', padding: SPACING.small, borderRadius: RADIUS.small },
});
