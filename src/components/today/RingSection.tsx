import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { CountdownRing } from './CountdownRing';

const MAX_RING_SIZE = 290;
/** The smallest ring that holds its label and caption at the default text size. */
const MIN_RING_SIZE = 190;
/** The share of the screen's height that the ring may take, with its text inside or outside. */
const MAX_HEIGHT_RATIO = { textInside: 0.66, textOutside: 0.33 };

/** Takes the free height of the screen and sizes the ring to it. */
export function RingSection() {
  const { contentWidth, fontScale, height } = useLayoutMetrics();
  const [availableSize, setAvailableSize] = useState(MAX_RING_SIZE);
  const minSize = MIN_RING_SIZE * Math.max(1, fontScale);
  const maxSize = Math.min(MAX_RING_SIZE, contentWidth);

  if (minSize > Math.min(maxSize, height * MAX_HEIGHT_RATIO.textInside)) {
    const size = Math.max(MIN_RING_SIZE, Math.min(maxSize, height * MAX_HEIGHT_RATIO.textOutside));
    return (
      <View style={[styles.section, styles.centered]}>
        <CountdownRing isTextOutside size={size} />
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
          size={Math.max(minSize, Math.min(maxSize, availableSize))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
});
