/** Live Session never scrolls, so its text can grow only this much. */
export const LIVE_MAX_FONT_SCALE = 1.1;

/** A sheet that a stray touch opened must not hide the guidance from someone with no free hand. */
export const LIVE_SHEET_TIMEOUT_MS = 20000;
