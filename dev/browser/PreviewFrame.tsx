import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreviewMetrics } from './BrowserSafeAreaProvider';

interface PreviewFrameProps {
  panel: ReactNode;
  children: ReactNode;
}

export function PreviewFrame({ panel, children }: PreviewFrameProps) {
  const { isFramed, frame } = usePreviewMetrics();
  const { width, height } = frame;
  return (
    <View style={styles.page}>
      <View style={[{ width, height }, isFramed && styles.phone]}>{children}</View>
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
    backgroundColor: '#D5DCD8',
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
