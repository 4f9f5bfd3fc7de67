import { type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../../hooks/useGoBack';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';
import { TapSurface } from './TapSurface';
import { ThemedText } from './ThemedText';

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** The content of a route that is presented over the previous one. */
export function Sheet({ title, subtitle, children, footer, scrollRef }: SheetProps) {
  const { colors } = useAppTheme();
  const { contentWidth, isLargeText, isShort } = useLayoutMetrics();
  const insets = useSafeAreaInsets();
  const closeSheet = useGoBack();

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <ScreenTitle variant={isLargeText ? 'heading' : 'title'}>{title}</ScreenTitle>
        {!!subtitle && <ThemedText color="onSurfaceVariant">{subtitle}</ThemedText>}
      </View>
      <IconButton isRound label="Close" icon="close" color="surfaceVariant" onPress={closeSheet} />
    </View>
  );
  const bottomEdge = { paddingBottom: SPACING.medium + insets.bottom };
  const pinnedFooter = !isShort && !!footer && (
    <View style={[styles.content, bottomEdge]}>{footer}</View>
  );
  const panelStyle = {
    width: contentWidth + 2 * SPACING.large,
    marginTop: insets.top + SPACING.small,
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <TapSurface style={StyleSheet.absoluteFill} onPress={closeSheet} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, panelStyle]}
        onAccessibilityEscape={closeSheet}
      >
        {!isShort && header}
        <ScrollArea scrollRef={scrollRef} footer={pinnedFooter}>
          {isShort && header}
          <View style={[styles.content, !pinnedFooter && bottomEdge]}>
            {children}
            {isShort && footer}
          </View>
        </ScrollArea>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.small,
    padding: SPACING.large,
    paddingBottom: SPACING.medium,
  },
  titles: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.extraSmall },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
