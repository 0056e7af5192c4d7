import type { SkImage } from '@shopify/react-native-skia';
import { insertExif } from '@/services/exif/insertExif';
import { UserFacingError } from '@/utils/errors';
import { describePhoto } from '@/utils/photoLabels';
import type { StampContent } from './buildStampLines';
import type { Graphics } from './createGraphics';
import { drawStamp } from './drawStamp';
import { decodeImage, encodeJpeg, encodeScaledJpeg, getImageSize, rasterizeImage } from './imageCodec';

const JPEG_QUALITY = 90;
const THUMBNAIL_QUALITY = 80;
const THUMBNAIL_SIDE_PX = 400;

interface StampedImages {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** Decodes `originalBytes` once. Each stage blocks the JavaScript thread, so `yieldControl` is awaited between them. */
export const renderStampedJpeg = async (
  graphics: Graphics,
  originalBytes: Uint8Array,
  content: StampContent,
  yieldControl: () => Promise<void>,
): Promise<StampedImages> => {
  const { skia } = graphics;
  const originalImage = decodeImage(skia, originalBytes);
  if (!originalImage) {
    throw new UserFacingError(`Cannot decode the original: photoId=${content.id}`, 'errors.unreadableImage', {
      photo: describePhoto(content),
    });
  }

  let stampedImage: SkImage | undefined;
  try {
    const size = getImageSize(originalImage);
    await yieldControl();
    stampedImage = rasterizeImage(skia, size, (canvas) => {
      canvas.drawImage(originalImage, 0, 0);
      drawStamp(graphics, canvas, size, content);
    });
    await yieldControl();
    return {
      jpeg: insertExif(encodeJpeg(skia, stampedImage, JPEG_QUALITY), { ...content, ...size }),
      thumbnail: encodeScaledJpeg(skia, stampedImage, THUMBNAIL_SIDE_PX, THUMBNAIL_QUALITY),
    };
  } finally {
    originalImage.dispose();
    stampedImage?.dispose();
  }
};
