import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  isRound?: boolean;
  isRepeatable?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  iconColor = 'onSurface',
  isRound,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[isRound && styles.round, props.disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={iconColor} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.full },
  disabled: { opacity: 0.4 },
});
