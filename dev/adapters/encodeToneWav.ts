const SAMPLE_RATE_HZ = 8000;
const TONE_FREQUENCY_HZ = 400;
const TONE_AMPLITUDE = 8;
const SILENCE_VALUE = 128;
const HEADER_LENGTH = 44;

/** Returns a sine tone as an 8-bit mono PCM WAV file. */
export const encodeToneWav = (durationSec: number): Uint8Array => {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(HEADER_LENGTH + sampleCount);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void => bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second
  view.setUint16(32, 1, true); // Bytes per frame
  view.setUint16(34, 8, true); // Bits per sample
  writeTag(36, 'data');
  view.setUint32(40, sampleCount, true);

  for (let index = 0; index < sampleCount; index++) {
    const phase = (2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ;
    bytes[HEADER_LENGTH + index] = SILENCE_VALUE + Math.round(TONE_AMPLITUDE * Math.sin(phase));
  }
  return bytes;
};
