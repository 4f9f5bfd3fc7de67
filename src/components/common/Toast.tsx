import { StyleSheet, View } from 'react-native';

import type { ToastAction, ToastContent } from '../../context/ToastContext';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'toastAccent' },
  error: { name: 'alert-circle', color: 'toastError' },
  reminder: { name: 'alarm', color: 'toastAccent' },
} as const;

interface ToastProps {
  content: ToastContent;
  onActionPress(action: ToastAction): void;
}

export function Toast({ content: { type, message, actions = [] }, onActionPress }: ToastProps) {
  const { colors } = useAppTheme();
  const { contentWidth, isNarrow } = useLayoutMetrics();
  const surface = {
    width: contentWidth,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  };
  return (
    <View testID="toast" style={[styles.toast, surface]}>
      <View style={styles.message}>
        {!(isNarrow && actions.length > 0) && <Icon size={24} {...ICONS[type]} />}
        <ThemedText variant="bodyStrong" color="onToast">
          {message}
        </ThemedText>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            style={styles.action}
            onPress={() => onActionPress(action)}
          >
            <ThemedText variant="bodyStrong" color="toastAccent">
              {action.label}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE + 2 * SPACING.extraSmall,
    maxWidth: '100%',
    marginBottom: SPACING.extraLarge,
    padding: SPACING.extraSmall,
    borderRadius: RADIUS.medium,
  },
  message: {
    flexGrow: 1,
    // With `flexShrink`, Yoga would give this only flexible child a basis of 0 and never wrap.
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  action: { paddingHorizontal: SPACING.medium, borderRadius: RADIUS.small },
});
