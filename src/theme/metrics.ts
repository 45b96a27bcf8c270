export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 10, card: 12, sheet: 20, pill: 999 } as const;
export const SIZE = { touchTarget: 48, control: 52, row: 56 } as const;

export const MOTION_DURATION_MS = 200;
export const FLOATING_SHADOW = '0 2px 8px rgba(2, 20, 30, 0.24)';
export const SUBTLE_SHADOW = '0 1px 3px rgba(2, 20, 30, 0.18)';

/** The text scale limit of bars and map overlays, which cannot grow or scroll. */
export const MAX_CHROME_FONT_SCALE = 1.3;
/** The text scale limit of headlines and buttons, which are large or pinned already. */
export const MAX_DISPLAY_FONT_SCALE = 1.5;
