import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'onSurfaceVariant', size = 22 }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
