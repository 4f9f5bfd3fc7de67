import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { usePreviewMetrics } from './BrowserSafeAreaProvider';

const PAGE_COLORS = { light: '#D5DCD8', dark: '#2A332E' };
/**
 * As on a phone, a multiline field grows with its text and draws its own focus. The body's height
 * overrides the one that the stack navigator sets and stops updating when it unmounts.
 */
const PHONE_CSS = `
  body { height: 100% !important }
  textarea { field-sizing: content }
  textarea, input:not([type=checkbox]) { outline: none }`;

interface PreviewFrameProps {
  panel: ReactNode;
  children: ReactNode;
}

export function PreviewFrame({ panel, children }: PreviewFrameProps) {
  const { isFramed, frame } = usePreviewMetrics();
  const { width, height } = frame;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View style={[styles.page, { backgroundColor: PAGE_COLORS[colorScheme] }]}>
      <style>{PHONE_CSS}</style>
      <View testID={`phone-${colorScheme}`} style={[{ width, height }, isFramed && styles.phone]}>
        {children}
      </View>
      {isFramed && (
        <View style={[styles.panel, { height, marginLeft: width / 2 + 24 }]}>{panel}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // The transform makes the frame the containing block of the toasts, which are `position: fixed`.
  phone: {
    overflow: 'hidden',
    borderRadius: 36,
    boxShadow: '0 8px 32px #17241D33',
    transform: [{ translateX: 0 }],
  },
  panel: { position: 'absolute', left: '50%', width: 264 },
});
