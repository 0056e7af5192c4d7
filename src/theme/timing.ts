/** A tap that follows another at the same position within this delay is treated as accidental. */
export const DOUBLE_TAP_WINDOW_MS = 500;
