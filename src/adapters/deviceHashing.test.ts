import { createHash } from 'node:crypto';
import { digest } from 'expo-crypto';
import { computeDeviceSha256 } from './deviceHashing';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));

it('returns the SHA-256 digest in lowercase hexadecimal', async () => {
  digest.mockImplementation(
    async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  );

  expect(await computeDeviceSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
