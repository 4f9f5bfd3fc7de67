import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from './CountdownRing';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';

const MAX_RING_SIZE = 290;
/** The smallest ring that holds its label and caption at the default text size. */
const MIN_RING_SIZE = 190;

/** Takes the free height of the screen and sizes the ring to it. */
export function RingSection() {
  const { fontScale, isLargeText } = useLayoutMetrics();
  const [availableSize, setAvailableSize] = useState(MAX_RING_SIZE);
  const minSize = MIN_RING_SIZE * Math.max(1, fontScale);

  if (isLargeText || minSize > MAX_RING_SIZE) {
    return (
      <View style={[styles.section, styles.centered]}>
        <CountdownRing isTextOutside size={MIN_RING_SIZE} />
      </View>
    );
  }
  // The ring is positioned absolutely so that its size cannot affect the height that is measured.
  return (
    <View
      style={[styles.section, { minHeight: minSize }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize(Math.min(layout.width, layout.height))
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <CountdownRing
          isTextOutside={false}
          size={Math.max(minSize, Math.min(MAX_RING_SIZE, availableSize))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
});
