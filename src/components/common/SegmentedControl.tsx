import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import type { ChoiceProps } from './OptionGrid';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            isSelected={isSelected}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: colors.primary }]} />}
            <ThemedText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
              {option.label}
            </ThemedText>
            {option.badge}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.medium },
  segment: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small, padding: SPACING.small },
  equalWidth: { flexBasis: 0 },
  thumb: { position: 'absolute', inset: SPACING.extraSmall, borderRadius: RADIUS.small },
});
