/** Reading past the end of the view throws a `RangeError`, which `readSourceLayers` reports as a damaged file. */
export const createDataView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** `signature` has one character for each byte. */
export const hasSignature = (bytes: Uint8Array, signature: string, offset = 0): boolean =>
  bytes[offset] === signature.charCodeAt(0) &&
  String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
