import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', isProminent: true },
  danger: { background: 'error', foreground: 'onError', isProminent: true },
  tonal: { background: 'primaryContainer', foreground: 'primary', isProminent: false },
  neutral: { background: 'surfaceVariant', foreground: 'onSurface', isProminent: false },
  surface: { background: 'surface', foreground: 'onSurface', isProminent: false },
  dangerTonal: { background: 'errorContainer', foreground: 'error', isProminent: false },
  dangerText: { background: 'transparent', foreground: 'error', isProminent: false },
} as const;

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({ label, icon, variant = 'primary', style, onPress }: ButtonProps) {
  const { isLargeText } = useLayoutMetrics();
  const { background, foreground, isProminent } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      color={background}
      style={[styles.button, isProminent && styles.prominent, style]}
      onPress={onPress}
    >
      {icon && !isLargeText && <Icon name={icon} color={foreground} />}
      <ThemedText isCentered variant={isProminent ? 'subheading' : 'bodyBold'} color={foreground}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  prominent: { minHeight: 64 },
});
