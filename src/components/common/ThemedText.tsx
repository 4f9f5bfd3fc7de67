import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface ThemedTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** Defaults to the muted colour for the `secondary` variant, and to `onSurface` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = variant === 'secondary' ? 'onSurfaceVariant' : 'onSurface',
  isCentered,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
