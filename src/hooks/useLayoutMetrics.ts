import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../context/ServicesContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

// The limits are in points at the default text size, and grow with the font scale.
const MIN_ROW_LAYOUT_WIDTH = 315;
const MIN_REGULAR_WIDTH = 350;
const MIN_PINNED_LAYOUT_HEIGHT = 500;
const MIN_REGULAR_HEIGHT = 700;

export function useLayoutMetrics() {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const columnWidth = Math.min(safeWidth, MAX_CONTENT_WIDTH);
  return {
    fontScale,
    height,
    safeWidth,
    /** The width of a card. */
    contentWidth: columnWidth - 2 * SPACING.large,
    isLandscape: width > height,
    /** True when a line has no room for a third column or a decorative icon. */
    isNarrow: columnWidth / fontScale < MIN_REGULAR_WIDTH,
    /** True when side-by-side text must stack. */
    isLargeText: Math.min(columnWidth, height) / fontScale < MIN_ROW_LAYOUT_WIDTH,
    /** True when only a screen's main content fits without scrolling. */
    isCompactHeight: height / fontScale < MIN_REGULAR_HEIGHT,
    /** True when a pinned header and footer would leave too little room for the content. */
    isShort: height / fontScale < MIN_PINNED_LAYOUT_HEIGHT,
  };
}
