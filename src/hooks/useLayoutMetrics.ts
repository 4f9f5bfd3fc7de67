import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../context/ServicesContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

// The limits are in points at the default text size, and grow with the font scale.
const MIN_ROW_LAYOUT_WIDTH = 315;
const MIN_PINNED_LAYOUT_HEIGHT = 500;

export function useLayoutMetrics() {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  return {
    fontScale,
    /** The width of a card. */
    contentWidth: columnWidth - 2 * SPACING.large,
    isLandscape: width > height,
    /** True when side-by-side text must stack. */
    isLargeText: Math.min(columnWidth, height) / fontScale < MIN_ROW_LAYOUT_WIDTH,
    /** True when a pinned header and footer would leave too little room for the content. */
    isShort: height / fontScale < MIN_PINNED_LAYOUT_HEIGHT,
  };
}
