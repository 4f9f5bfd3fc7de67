import type { ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useDebouncedPress } from '../../hooks/useDebouncedPress';
import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

/** How far a knuckle can slide off a target before the press is cancelled. */
const PRESS_RETENTION_OFFSET = 40;

type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

function getRoleProps(role: ControlRole, isSelected: boolean | undefined) {
  if (role === 'button' || role === 'switch') return { role, 'aria-checked': isSelected };
  // iOS maps "radio" and "tab" to no trait, so it would not treat them as controls.
  if (Platform.OS === 'ios') return { role: 'button', 'aria-selected': isSelected } as const;
  return role === 'tab'
    ? { role, 'aria-selected': isSelected }
    : { role, 'aria-checked': isSelected };
}

export interface TouchableProps {
  'aria-label': string;
  children: ReactNode;
  role?: ControlRole;
  /** The state of a radio, switch or tab. */
  isSelected?: boolean;
  /** Accepts taps in quick succession, which otherwise count as one. */
  isRepeatable?: boolean;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control. It has no long-press handler, so a press of any length is a tap. */
export function Touchable({
  children,
  role = 'button',
  isSelected,
  isRepeatable,
  color = 'transparent',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const { colors } = useAppTheme();
  const pressHandlers = useDebouncedPress(() => onPress(), isRepeatable);
  return (
    <TouchableRipple
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.target, { backgroundColor: colors[color] }, style]}
      {...getRoleProps(role, isSelected)}
      {...pressHandlers}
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
