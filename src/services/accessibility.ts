import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from './types';

const SCREEN_READER_TIMEOUT_MS = 30_000;

export const accessibility: AccessibilityService = {
  // `queue` makes VoiceOver finish its current speech first.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus({ current: view }) {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
  async getRecommendedTimeoutMs(timeoutMs) {
    // Only Android has a system setting for timeouts.
    const minTimeoutMs = (await AccessibilityInfo.isScreenReaderEnabled())
      ? SCREEN_READER_TIMEOUT_MS
      : 0;
    return AccessibilityInfo.getRecommendedTimeoutMillis(Math.max(timeoutMs, minTimeoutMs));
  },
};
