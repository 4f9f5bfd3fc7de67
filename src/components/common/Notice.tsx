import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';

interface NoticeProps {
  title: string;
  message: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A banner for a problem that lasts until it is fixed. */
export function Notice({ title, message, icon = 'alert-circle', action }: NoticeProps) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <Card color="errorContainer" style={styles.card}>
      <View accessible role="alert" style={styles.row}>
        {!isLargeText && <Icon name={icon} color="error" size={24} />}
        <View style={styles.text}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText variant="secondary">{message}</ThemedText>
        </View>
      </View>
      {action && <Button variant="surface" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  row: { flexDirection: 'row', gap: SPACING.medium, paddingHorizontal: SPACING.extraSmall },
  text: { flex: 1 },
});
