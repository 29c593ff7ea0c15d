export const space = { xxs: 2, xs: 4, sm: 8, block: 10, md: 12, lg: 16, gutter: 20 } as const;
export const radius = { field: 14, tile: 20, sheet: 28, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const MOTION_MS = 220;
export const FLOATING_SHADOW = '0 4px 12px rgba(20, 14, 36, 0.25)';
/** From this font scale on, layouts use fewer columns. */
export const LARGE_FONT_SCALE = 1.3;

/** Keeps lines readable on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
