import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { HeaderFrame } from './HeaderFrame';
import { SplitRow } from './SplitRow';
import { ThemedText } from './ThemedText';

/** From this scale a heading is as large as an unscaled title, and leaves room for the action. */
const MIN_HEADING_FONT_SCALE = 1.4;

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function TabHeader({ title, leading, detail, action }: TabHeaderProps) {
  const { fontScale } = useLayoutMetrics();
  return (
    <HeaderFrame>
      <SplitRow>
        <View style={styles.title}>
          {leading}
          <ThemedText
            role="heading"
            variant={fontScale >= MIN_HEADING_FONT_SCALE ? 'heading' : 'title'}
          >
            {title}
          </ThemedText>
        </View>
        {!!detail && (
          <ThemedText color="onSurfaceVariant" style={styles.detail}>
            {detail}
          </ThemedText>
        )}
        {action && <Button variant="tonal" style={styles.action} {...action} />}
      </SplitRow>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingLeft: SPACING.extraSmall,
  },
  detail: { paddingHorizontal: SPACING.extraSmall },
  action: { borderRadius: RADIUS.full },
});
