import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { ThemedText } from './ThemedText';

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
