import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { IconName } from './Icon';
import { IconTile, type IconTone } from './IconTile';
import { ThemedText } from './ThemedText';

interface StatusMessageProps {
  icon: IconName;
  tone?: IconTone;
  title: string;
  message: string;
  /** Details, shown at full width under the message. */
  children?: ReactNode;
}

/** An icon, a title and one line of text, for an empty or failed state. */
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile isRound name={icon} tone={tone} size={72} />
      <ThemedText isCentered role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText isCentered color="onSurfaceVariant" style={styles.message}>
        {message}
      </ThemedText>
      {!!children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.extraLarge,
  },
  title: { marginTop: SPACING.small },
  message: { paddingHorizontal: SPACING.medium },
  details: { alignSelf: 'stretch', marginTop: SPACING.large },
});
