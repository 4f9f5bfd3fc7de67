/** Alternating pause and vibration durations, shared by notifications and the in-app alert. */
export const ANDROID_VIBRATION_PATTERN_MS = [0, 400, 250, 400, 250, 400];

/** The delay before each vibration starts. iOS fixes a vibration's duration at about 400 ms. */
export const IOS_VIBRATION_PATTERN_MS = [0, 650, 650];
