import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'isSelected' | 'style'> {
  title: string;
  subtitle?: string;
  /** An emphasised line under the subtitle. */
  warning?: string;
  value?: string;
  /** Decorative, and omitted at large text sizes. */
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  warning,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  style,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { isLargeText, isNarrow } = useLayoutMetrics();
  const isValueStacked = isLargeText || (isNarrow && !!subtitle);
  const label = [title, subtitle, warning, value].filter(Boolean).join(', ');
  const titleColor: ColorName = isDestructive ? 'error' : 'onSurface';

  const valueText = !!value && (
    <ThemedText variant={isValueStacked ? 'body' : 'bodyStrong'}>{value}</ThemedText>
  );
  const details = (
    <>
      {!!subtitle && <ThemedText variant="secondary">{subtitle}</ThemedText>}
      {!!warning && (
        <ThemedText variant="secondaryStrong" color="onSevereContainer">
          {warning}
        </ThemedText>
      )}
      {isValueStacked && valueText}
    </>
  );
  const content = (
    <>
      <View style={styles.line}>
        {icon && !isLargeText && (
          <IconTile name={icon} tone={isDestructive ? 'error' : 'primary'} />
        )}
        {leading}
        <View style={styles.text}>
          <ThemedText variant="bodyStrong" color={titleColor}>
            {title}
          </ThemedText>
          {!isLargeText && details}
        </View>
        {!isValueStacked && valueText}
        {trailing ?? (onPress && <Icon name="chevron-forward" />)}
      </View>
      {isLargeText && details}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      style={[styles.row, style]}
      onPress={onPress}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    alignItems: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1 },
});
