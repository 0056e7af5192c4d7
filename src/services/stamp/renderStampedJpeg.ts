import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { insertMetadata } from '@/services/exif/insertMetadata';
import type { SizeLimits } from '@/types/delivery.types';
import type { RasterSkia, Size } from '@/types/graphics.types';
import { UserFacingError } from '@/utils/errors';
import { describePhoto } from '@/utils/photoLabels';
import type { StampContent } from './buildStampLines';
import type { Graphics } from './createGraphics';
import { drawStamp } from './drawStamp';
import { encodeThumbnail, type Thumbnail } from './encodeThumbnail';
import { decodeImage, encodeJpeg, getImageSize, limitSize, scaleImage } from './imageCodec';

export const NO_SIZE_LIMITS: SizeLimits = { maxLongSidePx: null, maxFileSizeBytes: null };

/** Below the last quality, fewer pixels keep more detail than stronger compression does. */
const JPEG_QUALITIES = [90, 80, 70];
/** Compensates for the higher number of bytes per pixel of a downscaled image. */
const RETRY_SCALE = 0.9;
const MIN_SIDE_PX = 64;

interface StampedImages {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** Text layout needs the translations and the fonts of the JavaScript thread. A picture carries it to the worklet. */
const recordStamp = (graphics: Graphics, size: Size, content: StampContent): SkPicture => {
  const { Skia } = graphics.skia;
  const recorder = Skia.PictureRecorder();
  drawStamp(graphics, recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height)), size, content);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};

/** Tries `JPEG_QUALITIES` in order. If none fits `maxJpegBytes`, `jpeg` is the last attempt and `thumbnail` is null. */
const encodeStampedImages = (
  skia: RasterSkia,
  originalImage: SkImage,
  stamp: SkPicture,
  { size, maxJpegBytes }: { size: Size; maxJpegBytes: number },
): { jpeg: Uint8Array; thumbnail: Thumbnail | null } => {
  'worklet';
  const stampedImage = scaleImage(skia, originalImage, size, (canvas) => canvas.drawPicture(stamp));
  try {
    let jpeg: Uint8Array = new Uint8Array();
    for (const quality of JPEG_QUALITIES) {
      jpeg = encodeJpeg(skia, stampedImage, quality);
      if (jpeg.length <= maxJpegBytes) return { jpeg, thumbnail: encodeThumbnail(skia, stampedImage) };
    }
    return { jpeg, thumbnail: null };
  } finally {
    stampedImage.dispose();
  }
};

/**
 * Decodes `originalBytes` once for both images. To fit `maxFileSizeBytes`, metadata included, it lowers the quality and
 * then the dimensions. Rejects if the JPEG is still too large at `MIN_SIDE_PX`.
 */
export const renderStampedJpeg = async (
  graphics: Graphics,
  originalBytes: Uint8Array,
  content: StampContent,
  { maxLongSidePx, maxFileSizeBytes }: SizeLimits = NO_SIZE_LIMITS,
): Promise<StampedImages> => {
  const originalImage = decodeImage(graphics.skia, originalBytes);
  if (!originalImage) {
    throw new UserFacingError(`Cannot decode the image: photoId=${content.id}`, 'errors.unreadableImage', {
      photo: describePhoto(content),
    });
  }
  const maxFileBytes = maxFileSizeBytes ?? Infinity;

  const renderWithinLimit = async (size: Size, maxJpegBytes: number): Promise<StampedImages> => {
    const stamp = recordStamp(graphics, size, content);
    const images = await graphics
      .runRasterWorklet(encodeStampedImages, originalImage, stamp, { size, maxJpegBytes })
      .finally(() => stamp.dispose());
    const jpeg = insertMetadata(images.jpeg, originalBytes, { ...content, ...size });
    if (images.thumbnail && jpeg.length <= maxFileBytes) {
      const thumbnailContent = { ...content, ...images.thumbnail.size };
      return { jpeg, thumbnail: insertMetadata(images.thumbnail.jpeg, originalBytes, thumbnailContent) };
    }

    // The size of the metadata is known only now, and does not depend on the dimensions.
    const availableBytes = Math.max(0, maxFileBytes - (jpeg.length - images.jpeg.length));
    const scale = RETRY_SCALE * Math.min(1, Math.sqrt(availableBytes / images.jpeg.length));
    const longSidePx = scale * Math.max(size.width, size.height);
    if (longSidePx < MIN_SIDE_PX) {
      throw new Error(`Cannot fit the stamped JPEG: photoId=${content.id}, maxFileSizeBytes=${maxFileBytes}`);
    }
    return renderWithinLimit(limitSize(getImageSize(originalImage), longSidePx), availableBytes);
  };

  try {
    return await renderWithinLimit(limitSize(getImageSize(originalImage), maxLongSidePx ?? Infinity), maxFileBytes);
  } finally {
    originalImage.dispose();
  }
};
