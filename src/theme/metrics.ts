export const SPACING = { extraSmall: 4, small: 8, medium: 12, large: 16, extraLarge: 24 };

export const RADIUS = { small: 12, medium: 16, large: 24, full: 999 };

export const MIN_TARGET_SIZE = 60;
export const MAX_CONTENT_WIDTH = 600;
export const HEADER_HEIGHT = MIN_TARGET_SIZE + 2 * SPACING.extraSmall;
