import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from './types';

export const accessibility: AccessibilityService = {
  // `queue` makes VoiceOver finish its current speech first.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  getRecommendedTimeoutMs: (timeoutMs) => AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
};
