import { strToU8 } from 'fflate';

const BLOCK_LENGTH = 8192;

/** Resolves to `chunks` as UTF-8, in blocks that take a few milliseconds each to format or to compress. */
export const encodeBlocks = async (
  chunks: Iterable<string>,
  yieldIfBusy: () => Promise<void>,
): Promise<Uint8Array[]> => {
  const blocks: Uint8Array[] = [];
  let text = '';
  for (const chunk of chunks) {
    text += chunk;
    if (text.length < BLOCK_LENGTH) continue;
    blocks.push(strToU8(text));
    text = '';
    await yieldIfBusy();
  }
  return [...blocks, strToU8(text)];
};

export const concatenateBlocks = async (
  blocks: Uint8Array[],
  yieldIfBusy: () => Promise<void>,
): Promise<Uint8Array> => {
  const bytes = new Uint8Array(blocks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const block of blocks) {
    bytes.set(block, offset);
    offset += block.length;
    await yieldIfBusy();
  }
  return bytes;
};

export const encodeText = async (chunks: Iterable<string>, yieldIfBusy: () => Promise<void>): Promise<Uint8Array> =>
  concatenateBlocks(await encodeBlocks(chunks, yieldIfBusy), yieldIfBusy);
