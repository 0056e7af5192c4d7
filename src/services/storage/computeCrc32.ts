import CRC32 from 'crc-32';
import { yieldToEventLoop } from '@/utils/scheduling';

const CHUNK_BYTES = 256 * 1024;

/** Returns the unsigned CRC-32 of `bytes`, yielding after each chunk. */
export const computeCrc32 = async (bytes: Uint8Array): Promise<number> => {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    checksum = CRC32.buf(bytes.subarray(offset, offset + CHUNK_BYTES), checksum);
  }
  return checksum >>> 0;
};
