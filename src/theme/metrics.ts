export const TABLET_MIN_WIDTH = 768;
export const GUTTER = 16;
export const PRESS_DURATION_MS = 140;
export const REVEAL_DURATION_MS = 180;
export const SHEET_DURATION_MS = 240;
