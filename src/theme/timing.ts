/** A tap that follows another within this delay is treated as accidental. */
export const DOUBLE_TAP_WINDOW_MS = 350;
