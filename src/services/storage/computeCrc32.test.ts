import { crc32 } from 'node:zlib';
import { computeCrc32 } from './computeCrc32';

it.each([0, 1, 262_144, 600_001])('agrees with zlib for %d bytes', async (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);

  expect(await computeCrc32(bytes)).toBe(crc32(bytes));
});
