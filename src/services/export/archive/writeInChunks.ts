import type { FileWriter } from '@/types/storage.types';

const CHUNK_BYTES = 1_000_000;

/** A write is synchronous, and a table or a report can have tens of megabytes. */
export const writeInChunks = async (
  output: FileWriter,
  bytes: Uint8Array,
  yieldIfBusy: () => Promise<void>,
): Promise<void> => {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    output.write(bytes.subarray(offset, offset + CHUNK_BYTES));
    await yieldIfBusy();
  }
};
