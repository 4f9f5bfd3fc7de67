import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { ThemedText } from '../common/ThemedText';

interface TimelineEntryProps {
  marker: ReactNode;
  title?: string;
  text?: string;
  date: string;
  isLast?: boolean;
}

export function TimelineEntry({ marker, title, text, date, isLast }: TimelineEntryProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.entry}>
      <View style={styles.track}>
        {marker}
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View accessible style={[styles.text, !isLast && styles.spaced]}>
        {!!title && <ThemedText variant="bodyStrong">{title}</ThemedText>}
        {!!text && <ThemedText>{text}</ThemedText>}
        <ThemedText variant="secondary">{date}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.medium },
  track: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2 },
  text: { flex: 1, paddingTop: SPACING.extraSmall },
  spaced: { paddingBottom: SPACING.medium },
});
