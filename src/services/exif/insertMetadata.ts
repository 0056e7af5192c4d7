import { concatenateBytes } from '@/utils/concatenateBytes';
import { createDataView } from '@/utils/createDataView';
import { findJpegSegments, JPEG_MARKERS } from '@/utils/jpegSegments';
import { encodeExifSegment, type ExifContent } from './encodeExifSegment';
import { encodeUint16 } from './tiffEncoding';

/**
 * Returns Skia's `jpeg` with an EXIF segment instead of its JFIF segment, since each must come first.
 * A native surface has no colour space: its pixels stay in that of `originalJpeg`, and Skia writes no ICC profile.
 * The original's profile is copied in that case. CanvasKit converts the pixels to sRGB, and writes that profile.
 */
export const insertMetadata = (jpeg: Uint8Array, originalJpeg: Uint8Array, content: ExifContent): Uint8Array => {
  const hasProfile = findJpegSegments(jpeg, 'iccProfile').length > 0;
  const copiedProfile = hasProfile ? [] : findJpegSegments(originalJpeg, 'iccProfile');
  const view = createDataView(jpeg);
  return concatenateBytes([
    encodeUint16(JPEG_MARKERS.startOfImage),
    encodeExifSegment({ ...content, originalJpeg, isSrgb: copiedProfile.length === 0 }),
    ...copiedProfile,
    jpeg.subarray(view.getUint16(2) === JPEG_MARKERS.app0 ? 4 + view.getUint16(4) : 2),
  ]);
};
