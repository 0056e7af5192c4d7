import { strToU8 } from 'fflate';

const BLOCK_LENGTH = 8192;

/** Yields `chunks` as UTF-8, in blocks that take a few milliseconds each to format. */
function* encodeBlocks(chunks: Iterable<string>): Generator<Uint8Array> {
  let text = '';
  for (const chunk of chunks) {
    text += chunk;
    if (text.length < BLOCK_LENGTH) continue;
    yield strToU8(text);
    text = '';
  }
  yield strToU8(text);
}

export const concatenateBlocks = (blocks: Uint8Array[]): Uint8Array => {
  const bytes = new Uint8Array(blocks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const block of blocks) {
    bytes.set(block, offset);
    offset += block.length;
  }
  return bytes;
};

export const encodeText = async (chunks: Iterable<string>, yieldIfBusy: () => Promise<void>): Promise<Uint8Array> => {
  const blocks: Uint8Array[] = [];
  for (const block of encodeBlocks(chunks)) {
    blocks.push(block);
    await yieldIfBusy();
  }
  return concatenateBlocks(blocks);
};
