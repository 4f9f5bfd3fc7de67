import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

/** How far a knuckle can slide off a target before the press is cancelled. */
const PRESS_RETENTION_OFFSET = 40;

export interface TouchableProps extends AccessibilityProps {
  'aria-label': string;
  children: ReactNode;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control. It has no long-press handler, so a press of any length is a tap. */
export function Touchable({
  children,
  color = 'transparent',
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.target, { backgroundColor: colors[color] }, style]}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});
