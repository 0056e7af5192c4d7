import { createDataView } from './createDataView';

export const JPEG_MARKERS = {
  startOfImage: 0xffd8,
  startOfScan: 0xffda,
  endOfImage: 0xffd9,
  app0: 0xffe0,
  app1: 0xffe1,
  app2: 0xffe2,
} as const;

export const SEGMENT_TYPES = {
  exif: { marker: JPEG_MARKERS.app1, identifier: 'Exif\0\0' },
  iccProfile: { marker: JPEG_MARKERS.app2, identifier: 'ICC_PROFILE\0' },
} as const;

const MARKER_BYTES = 2;
/** The marker and the length. */
export const SEGMENT_HEADER_BYTES = 4;

/** Returns the complete segments that precede the image data, as views of `jpeg`, and the offset of that data. */
const splitHeader = (jpeg: Uint8Array): { segments: Uint8Array[]; scanOffset: number } => {
  const view = createDataView(jpeg);
  const segments: Uint8Array[] = [];
  let offset = MARKER_BYTES;
  while (offset + SEGMENT_HEADER_BYTES <= jpeg.length && view.getUint16(offset) !== JPEG_MARKERS.startOfScan) {
    const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
    if (endOffset <= jpeg.length) segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  return { segments, scanOffset: offset };
};

const startsWithMarker = (bytes: Uint8Array, marker: number): boolean =>
  bytes.length >= MARKER_BYTES && createDataView(bytes).getUint16(0) === marker;

/** Returns the complete segments of `segmentType` that precede the image data, as views of `jpeg`. */
export const findJpegSegments = (jpeg: Uint8Array, segmentType: keyof typeof SEGMENT_TYPES): Uint8Array[] => {
  const { marker, identifier } = SEGMENT_TYPES[segmentType];
  const hasIdentifier = (segment: Uint8Array): boolean =>
    String.fromCharCode(...segment.subarray(SEGMENT_HEADER_BYTES, SEGMENT_HEADER_BYTES + identifier.length)) ===
    identifier;
  return splitHeader(jpeg).segments.filter((segment) => startsWithMarker(segment, marker) && hasIdentifier(segment));
};

export const isJpeg = (bytes: Uint8Array): boolean => startsWithMarker(bytes, JPEG_MARKERS.startOfImage);

/**
 * Returns whether an end-of-image marker follows the header, whose EXIF thumbnail has one of its own. The marker need
 * not end the file, since some cameras append a trailer.
 */
export const isCompleteJpeg = (bytes: Uint8Array): boolean => {
  if (!isJpeg(bytes)) return false;
  const { scanOffset } = splitHeader(bytes);
  const view = createDataView(bytes);
  const lastByte = JPEG_MARKERS.endOfImage & 0xff;
  for (
    let offset = bytes.lastIndexOf(lastByte);
    offset > scanOffset;
    offset = bytes.lastIndexOf(lastByte, offset - 1)
  ) {
    if (view.getUint16(offset - 1) === JPEG_MARKERS.endOfImage) return true;
  }
  return false;
};
