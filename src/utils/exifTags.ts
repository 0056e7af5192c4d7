import { createDataView } from './createDataView';
import { findJpegSegments, SEGMENT_HEADER_BYTES, SEGMENT_TYPES } from './jpegSegments';

// Access to the tags of IFD0, the directory that describes the main image of a JPEG.

export const IFD_ENTRY_BYTES = 12;
export const IFD_INLINE_VALUE_BYTES = 4;

const LITTLE_ENDIAN_MARK = 0x4949;

interface TagValue {
  /** A view of the JPEG, from the start of the value to the end of the EXIF segment. */
  bytes: Uint8Array;
  count: number;
  isLittleEndian: boolean;
}

/** For an ASCII or a single SHORT value. Returns null if `tag` is absent or the directory is out of bounds. */
const findTagValue = (jpeg: Uint8Array, tag: number): TagValue | null => {
  const tiff = findJpegSegments(jpeg, 'exif')[0]?.subarray(SEGMENT_HEADER_BYTES + SEGMENT_TYPES.exif.identifier.length);
  if (!tiff || tiff.length < 8) return null;

  const view = createDataView(tiff);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > tiff.length) return null;
  const endOffset = firstEntryOffset + IFD_ENTRY_BYTES * view.getUint16(firstEntryOffset - 2, isLittleEndian);
  if (endOffset > tiff.length) return null;

  for (let offset = firstEntryOffset; offset < endOffset; offset += IFD_ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) !== tag) continue;
    const count = view.getUint32(offset + 4, isLittleEndian);
    const valueOffset = count <= IFD_INLINE_VALUE_BYTES ? offset + 8 : view.getUint32(offset + 8, isLittleEndian);
    return { bytes: tiff.subarray(valueOffset), count, isLittleEndian };
  }
  return null;
};

/** Returns the first `maxLength` characters of an ASCII tag, or an empty string if `tag` is absent. */
export const readExifText = (jpeg: Uint8Array, tag: number, maxLength: number): string => {
  const value = findTagValue(jpeg, tag);
  if (!value) return '';
  return String.fromCharCode(...value.bytes.subarray(0, Math.min(value.count, maxLength))).replace(/\0.*/s, '');
};

/** Changes a SHORT tag of `jpeg` in place. Does nothing if `tag` is absent. */
export const overwriteExifShort = (jpeg: Uint8Array, tag: number, newValue: number): void => {
  const value = findTagValue(jpeg, tag);
  if (value) createDataView(value.bytes).setUint16(0, newValue, value.isLittleEndian);
};
