/** `signature` has one character for each byte. */
export const hasSignature = (bytes: Uint8Array, signature: string, offset = 0): boolean =>
  bytes[offset] === signature.charCodeAt(0) &&
  String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
