import { StyleSheet } from 'react-native';

import { ThemedText } from './ThemedText';
import { SPACING } from '../../theme/metrics';

interface FootnoteProps {
  children: string;
}

/** Explanatory text between cards. */
export function Footnote({ children }: FootnoteProps) {
  return (
    <ThemedText variant="secondary" style={styles.text}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.extraSmall },
});
