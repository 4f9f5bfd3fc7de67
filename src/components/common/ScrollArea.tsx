import { type ReactNode, type RefObject, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

interface ScrollAreaProps {
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Omits the space above a footer that has its own. */
  isFooterFlush?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view with a line above its footer when the content continues behind it. */
export function ScrollArea({ children, footer, isFooterFlush, scrollRef }: ScrollAreaProps) {
  const { colors } = useAppTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > SPACING.small;
  const lineColor = isOverflowing ? colors.outlineVariant : colors.transparent;

  function handleLayout(event: LayoutChangeEvent) {
    setViewportHeight(event.nativeEvent.layout.height);
    // On Android the viewport shrinks only after the keyboard has been reported as shown.
    if (Keyboard.isVisible()) scrollRef?.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, !isFooterFlush && styles.spaced, { borderColor: lineColor }]}>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { borderTopWidth: 1 },
  spaced: { paddingTop: SPACING.small },
});
