import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ContentColumn } from './ContentColumn';
import { ScreenFrame } from './ScreenFrame';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen. Its header and footer are pinned where the height allows. */
export function Screen({ children, header, footer, scrollRef }: ScreenProps) {
  const { isShort } = useLayoutMetrics();
  return (
    <ScreenFrame>
      {!isShort && header}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        {isShort && header}
        <ContentColumn style={[styles.content, styles.grow]}>
          {children}
          {isShort && footer}
        </ContentColumn>
      </ScrollView>
      {!isShort && footer && <ContentColumn style={styles.footer}>{footer}</ContentColumn>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { paddingBottom: SPACING.small },
  footer: { gap: SPACING.extraSmall, paddingTop: SPACING.extraSmall, paddingBottom: SPACING.small },
});
