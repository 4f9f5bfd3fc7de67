import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type RefObject, use } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { ContentColumn } from './ContentColumn';
import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen. Its header and footer are pinned where the height allows. */
export function Screen({ children, header, footer, scrollRef }: ScreenProps) {
  const { isShort } = useLayoutMetrics();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomEdge = { paddingBottom: SPACING.small + (isAboveTabBar ? 0 : insets.bottom) };
  const pinnedFooter = !isShort && !!footer && (
    <ContentColumn style={[styles.footer, !isAboveTabBar && bottomEdge]}>{footer}</ContentColumn>
  );
  return (
    <ScreenFrame avoidsKeyboard={!isAboveTabBar}>
      {!isShort && header}
      <ScrollArea scrollRef={scrollRef} footer={pinnedFooter} isFooterFlush={isAboveTabBar}>
        {isShort && header}
        <ContentColumn style={[styles.content, !pinnedFooter && bottomEdge]}>
          {children}
          {isShort && footer}
        </ContentColumn>
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.small },
  footer: { gap: SPACING.extraSmall },
});
