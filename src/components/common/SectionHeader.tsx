import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { SplitRow } from './SplitRow';
import { ThemedText } from './ThemedText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <SplitRow style={styles.header}>
      <ThemedText role="heading" variant="subheading">
        {title}
      </ThemedText>
      {!!detail && <ThemedText variant="secondary">{detail}</ThemedText>}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.extraSmall,
    paddingTop: SPACING.extraSmall,
  },
});
