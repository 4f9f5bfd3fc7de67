import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics';

/** The centred column that holds a screen's cards. */
export function ContentColumn({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: SPACING.medium,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.large,
  },
});
