import type { SkImage } from '@shopify/react-native-skia';
import type { RasterSkia, Size } from '@/types/graphics.types';
import { encodeJpeg, getImageSize, limitSize, scaleImage } from './imageCodec';

/** Without metadata. Keeps the report of a working day of 420 photos under 50 MB. */
export const MAX_THUMBNAIL_BYTES = 110_000;

/** At least 230 dpi in the report, which embeds the thumbnail without decoding it. */
const MAX_SIDE_PX = 800;
const JPEG_QUALITY = 70;
const RETRY_SCALE = 0.8;

export interface Thumbnail {
  jpeg: Uint8Array;
  size: Size;
}

/** Downscales `image` until it fits `MAX_THUMBNAIL_BYTES`. */
export const encodeThumbnail = (skia: RasterSkia, image: SkImage): Thumbnail => {
  'worklet';
  for (let sidePx = MAX_SIDE_PX; ; sidePx *= RETRY_SCALE) {
    const size = limitSize(getImageSize(image), sidePx);
    const scaledImage = scaleImage(skia, image, size);
    try {
      const jpeg = encodeJpeg(skia, scaledImage, JPEG_QUALITY);
      if (jpeg.length <= MAX_THUMBNAIL_BYTES) return { jpeg, size };
    } finally {
      scaledImage.dispose();
    }
  }
};
