export const space = { xs: 4, sm: 8, md: 12, screen: 16, section: 20 } as const;
export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const MOTION_MS = 220;

/** Keeps lines readable on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
