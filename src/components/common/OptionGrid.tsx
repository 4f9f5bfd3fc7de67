import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const DEFAULT_MIN_TEXT_WIDTH = 56;
const GRID_PADDING = SPACING.medium;
const GRID_GAP = SPACING.small;
const OPTION_PADDING = 6;

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  badge?: ReactNode;
  isFullWidth?: boolean;
}

export interface ChoiceProps<Value> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface OptionGridProps<Value> extends ChoiceProps<Value> {
  /** The width that a label needs at the default text size. */
  minTextWidth?: number;
}

/** Spreads the options over the fewest rows, so that five make rows of 3 and 2, not 4 and 1. */
function calculateColumnWidth(optionCount: number, gridWidth: number, minWidth: number): number {
  const maxColumnCount = Math.max(1, Math.floor((gridWidth + GRID_GAP) / (minWidth + GRID_GAP)));
  const columnCount = Math.ceil(optionCount / Math.ceil(optionCount / maxColumnCount));
  return Math.floor((gridWidth + GRID_GAP) / columnCount) - GRID_GAP;
}

/** A single choice among tiles that wrap onto as many rows as they need. */
export function OptionGrid<Value>({
  label,
  options,
  value,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  onChange,
}: OptionGridProps<Value>) {
  const { contentWidth, fontScale } = useLayoutMetrics();
  const columnWidth = calculateColumnWidth(
    options.length,
    contentWidth - 2 * GRID_PADDING,
    minTextWidth * fontScale + 2 * OPTION_PADDING,
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.accessibleName ?? option.label}
          isSelected={option.value === value}
          color={option.value === value ? 'primary' : 'surfaceVariant'}
          style={[styles.option, { width: option.isFullWidth ? '100%' : columnWidth }]}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, padding: GRID_PADDING },
  option: { flexGrow: 1, padding: OPTION_PADDING, borderRadius: RADIUS.small },
});
