export const JPEG_MARKERS = {
  startOfImage: 0xffd8,
  startOfScan: 0xffda,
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

export const createDataView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Returns the complete segments of `segmentType` that precede the image data, as views of `jpeg`. */
export const findJpegSegments = (jpeg: Uint8Array, segmentType: keyof typeof SEGMENT_TYPES): Uint8Array[] => {
  const { marker, identifier } = SEGMENT_TYPES[segmentType];
  const hasIdentifier = (segment: Uint8Array): boolean =>
    String.fromCharCode(...segment.subarray(SEGMENT_HEADER_BYTES, SEGMENT_HEADER_BYTES + identifier.length)) ===
    identifier;

  const view = createDataView(jpeg);
  const segments: Uint8Array[] = [];
  let offset = MARKER_BYTES;
  while (offset + SEGMENT_HEADER_BYTES <= jpeg.length && view.getUint16(offset) !== JPEG_MARKERS.startOfScan) {
    const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
    if (view.getUint16(offset) === marker && endOffset <= jpeg.length) segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  return segments.filter(hasIdentifier);
};
