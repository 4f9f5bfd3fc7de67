import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

// Both widths are in points at the default text size.
const MIN_INLINE_LAYOUT_WIDTH = 340;
const INLINE_ACTION_WIDTH = 118;

interface NoticeProps {
  title: string;
  message: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A banner for a problem that lasts until it is fixed. */
export function Notice({ title, message, icon = 'alert-circle', action }: NoticeProps) {
  const { contentWidth, fontScale, isLargeText } = useLayoutMetrics();
  const isInline = !isLargeText && contentWidth / fontScale >= MIN_INLINE_LAYOUT_WIDTH;
  const actionStyle = isInline && [styles.inlineAction, { width: INLINE_ACTION_WIDTH * fontScale }];
  return (
    <Card color="errorContainer" style={[styles.card, isInline && styles.row]}>
      <View accessible role="alert" style={[styles.text, isInline && styles.fill]}>
        <View style={styles.row}>
          {!isLargeText && <Icon name={icon} color="error" size={20} />}
          <ThemedText variant="bodyStrong" style={styles.fill}>
            {title}
          </ThemedText>
        </View>
        <ThemedText variant="secondary">{message}</ThemedText>
      </View>
      {action && <Button variant="surface" style={actionStyle} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { gap: 2, paddingLeft: SPACING.extraSmall },
  fill: { flex: 1 },
  inlineAction: { paddingHorizontal: 6, borderRadius: RADIUS.small },
});
