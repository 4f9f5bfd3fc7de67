import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** Places its children at opposite ends of a line, and wraps when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.extraSmall,
  },
});
