import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { ThemedText } from './ThemedText';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

const MAX_DIALOG_WIDTH = 420;

interface ModalDialogProps {
  title: string;
  children: ReactNode;
  onDismiss(): void;
}

/**
 * Open while mounted. The native modal confines screen-reader focus, which Paper's Portal does not
 * do on Android. The backdrop ignores taps, so a double tap on the opening button cannot close it.
 */
export function ModalDialog({ title, children, onDismiss }: ModalDialogProps) {
  const { colors, isReduceMotionEnabled } = useAppTheme();
  const { contentWidth } = useLayoutMetrics();
  const width = Math.min(contentWidth, MAX_DIALOG_WIDTH);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <Dialog
        visible
        dismissable={false}
        style={[styles.dialog, { width, backgroundColor: colors.surface }]}
        onDismiss={onDismiss}
      >
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {children}
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.large,
  },
  scroll: { marginTop: 0 },
  content: { gap: SPACING.medium, padding: 20 },
});
