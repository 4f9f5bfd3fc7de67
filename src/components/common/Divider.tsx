import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

export function Divider() {
  const { colors } = useAppTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACING.large },
});
