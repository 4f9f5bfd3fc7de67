import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

interface CardProps extends ViewProps {
  color?: ColorName;
  hasPadding?: boolean;
}

export function Card({ color = 'surface', hasPadding = true, style, ...viewProps }: CardProps) {
  const { colors } = useAppTheme();
  const surface = { backgroundColor: colors[color], boxShadow: `0 2px 6px ${colors.shadow}` };
  return <View style={[styles.card, surface, hasPadding && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.medium },
  padded: { padding: SPACING.large, gap: SPACING.small },
});
