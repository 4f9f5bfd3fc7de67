import { type ReactNode, type Ref, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

interface ScrollAreaProps {
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A scroll view with a line above its footer when the content continues behind it. */
export function ScrollArea({ children, footer, scrollRef }: ScrollAreaProps) {
  const { colors } = useAppTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > SPACING.small;
  const lineColor = isOverflowing ? colors.outlineVariant : colors.transparent;
  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.footer, { borderColor: lineColor }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { paddingTop: SPACING.small, borderTopWidth: 1 },
});
