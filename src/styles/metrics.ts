export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const MIN_TARGET_SIZE = 44;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

/** Caps the system text size in controls that cannot wrap, such as tabs and segments. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
