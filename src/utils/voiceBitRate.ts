/** Of a voice note's AAC stream, in bits per second. */
export const VOICE_BIT_RATE = 64_000;
export const VOICE_BYTES_PER_SECOND = VOICE_BIT_RATE / 8;
