import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { PHONE_METRICS, SimulatedSafeArea } from '../standIns/SimulatedSafeArea';

const MIN_FRAMED_WINDOW = { width: 1000, height: 600 };
const FRAME_MARGIN = 32;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAME_INSETS = { ...NO_INSETS, top: 16, bottom: 8 };
const STATUS_BAR_INSETS = { ...NO_INSETS, top: 20 };
const MIN_NOTCHED_PHONE_HEIGHT = 750;
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

const hasPhoneInsets = new URLSearchParams(location.search).has('insets');

function getPhoneInsets(width: number, height: number) {
  if (width > height) return LANDSCAPE_INSETS;
  return height < MIN_NOTCHED_PHONE_HEIGHT ? STATUS_BAR_INSETS : PHONE_METRICS.insets;
}

/** A wide window shows the app in a phone-sized frame. A smaller window is the phone's screen. */
export function usePreviewMetrics() {
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW.width && height >= MIN_FRAMED_WINDOW.height;
  if (isFramed) {
    const frameHeight = Math.min(PHONE_METRICS.frame.height, height - FRAME_MARGIN);
    return {
      isFramed,
      frame: { ...PHONE_METRICS.frame, height: frameHeight },
      insets: FRAME_INSETS,
    };
  }
  return {
    isFramed,
    frame: { x: 0, y: 0, width, height },
    insets: hasPhoneInsets ? getPhoneInsets(width, height) : NO_INSETS,
  };
}

export function BrowserSafeAreaProvider({ children }: PropsWithChildren) {
  return <SimulatedSafeArea metrics={usePreviewMetrics()}>{children}</SimulatedSafeArea>;
}
