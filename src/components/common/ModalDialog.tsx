import { type ReactNode, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Button, type ButtonProps } from './Button';
import { ScrollArea } from './ScrollArea';
import { ThemedText } from './ThemedText';

/** In points at the default text size. */
const MAX_DIALOG_WIDTH = 420;
const DIALOG_PADDING = 20;

interface ModalDialogProps {
  title: string;
  children: ReactNode;
  /** Pinned, so that every choice stays in view at large text sizes. */
  actions: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  onDismiss(): void;
}

/**
 * Open while mounted. The native modal confines screen-reader focus, which Paper's Portal does not
 * do on Android. The backdrop ignores taps, so a missed button does not close the dialog.
 */
export function ModalDialog({ title, children, actions, onDismiss }: ModalDialogProps) {
  const { colors, isReduceMotionEnabled } = useAppTheme();
  const { contentWidth, fontScale, height, isLandscape } = useLayoutMetrics();
  const { accessibility } = useServices();
  const titleRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const surface = {
    width: Math.min(contentWidth, MAX_DIALOG_WIDTH * fontScale),
    // On iOS a percentage would refer to Paper's shadow layer, not to the screen.
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.small,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  const buttons = (
    <View style={[styles.actions, isLandscape && styles.actionRow]}>
      {actions.map((action) => (
        <Button key={action.label} style={isLandscape && styles.equalWidth} {...action} />
      ))}
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => accessibility.moveFocus(titleRef)}
      onRequestClose={onDismiss}
    >
      <Dialog visible dismissable={false} style={[styles.dialog, surface]} onDismiss={onDismiss}>
        <View style={styles.body}>
          <ScrollArea footer={buttons}>
            <View style={styles.content}>
              <View ref={titleRef} accessible role="heading">
                <ThemedText variant="heading">{title}</ThemedText>
              </View>
              {children}
            </View>
          </ScrollArea>
        </View>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: RADIUS.large,
  },
  body: { flexShrink: 1, marginTop: 0 },
  content: { gap: SPACING.small, padding: DIALOG_PADDING, paddingBottom: SPACING.small },
  actions: { gap: SPACING.medium, padding: DIALOG_PADDING, paddingTop: SPACING.extraSmall },
  actionRow: { flexDirection: 'row-reverse' },
  equalWidth: { flex: 1 },
});
