/** Number of inputs in a mutation test. Set the environment variable for a longer run. */
export const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 300);

const MAX_EDIT_COUNT = 4;
const MAX_RANGE_LENGTH = 32;
const BOUNDARY_BYTES = [0x00, 0x7f, 0x80, 0xff, ...Buffer.from('"\',;.-09e<>&/{}[]\\\t\r\n')];

/** Returns a copy of `bytes` with one to four edits. `random` returns numbers in [0, 1). */
export const mutateBytes = (bytes: Uint8Array, random: () => number): Uint8Array => {
  const pickIndex = (length: number) => Math.floor(random() * length);
  const pickBoundaryByte = () => Uint8Array.of(BOUNDARY_BYTES[pickIndex(BOUNDARY_BYTES.length)]);
  const pickRangeLength = () => 1 + pickIndex(MAX_RANGE_LENGTH);

  // Each edit returns the parts that replace the suffix at a random offset.
  const edits = Object.values<(suffix: Uint8Array) => Uint8Array[]>({
    flipBit: (suffix) => [Uint8Array.of(suffix[0] ^ (1 << pickIndex(8))), suffix.subarray(1)],
    replaceByte: (suffix) => [pickBoundaryByte(), suffix.subarray(1)],
    insertByte: (suffix) => [pickBoundaryByte(), suffix],
    deleteRange: (suffix) => [suffix.subarray(pickRangeLength())],
    duplicateRange: (suffix) => [suffix.subarray(0, pickRangeLength()), suffix],
    deleteSuffix: () => [],
  });

  let mutatedBytes = bytes;
  for (let editCount = 1 + pickIndex(MAX_EDIT_COUNT); editCount > 0; editCount -= 1) {
    const offset = pickIndex(mutatedBytes.length);
    const applyEdit = edits[pickIndex(edits.length)];
    mutatedBytes = Buffer.concat([mutatedBytes.subarray(0, offset), ...applyEdit(mutatedBytes.subarray(offset))]);
  }
  return new Uint8Array(mutatedBytes);
};
