import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const computeDeviceSha256 = async (bytes: Uint8Array): Promise<string> =>
  toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)));
