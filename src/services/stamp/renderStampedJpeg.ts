import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { insertMetadata } from '@/services/exif/insertMetadata';
import type { RasterSkia, Size } from '@/types/graphics.types';
import type { StampContent } from './buildStampLines';
import type { Graphics } from './createGraphics';
import { decodePhotoImage } from './decodePhotoImage';
import { drawStamp } from './drawStamp';
import {
  drawScaledImage,
  encodeJpeg,
  encodeScaledJpeg,
  getImageSize,
  limitSize,
  rasterizeImage,
  type JpegOptions,
} from './imageCodec';

const JPEG_QUALITY = 90;
const THUMBNAIL_QUALITY = 80;
const THUMBNAIL_SIDE_PX = 400;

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

/** Scales `originalImage` to `options.jpeg.size`, then draws `stamp`, which was recorded at that size. */
const encodeStampedImages = (
  skia: RasterSkia,
  originalImage: SkImage,
  stamp: SkPicture,
  options: Record<keyof StampedImages, JpegOptions>,
): StampedImages => {
  'worklet';
  const { size, quality } = options.jpeg;
  const stampedImage = rasterizeImage(skia, size, (canvas) => {
    drawScaledImage(skia, canvas, originalImage, size);
    canvas.drawPicture(stamp);
  });
  try {
    return {
      jpeg: encodeJpeg(skia, stampedImage, quality),
      thumbnail: encodeScaledJpeg(skia, stampedImage, options.thumbnail),
    };
  } finally {
    stampedImage.dispose();
  }
};

/** Decodes `originalBytes` once for both images. */
export const renderStampedJpeg = async (
  graphics: Graphics,
  originalBytes: Uint8Array,
  content: StampContent,
): Promise<StampedImages> => {
  const originalImage = decodePhotoImage(graphics.skia, originalBytes, content);
  let stamp: SkPicture | undefined;
  try {
    const size = getImageSize(originalImage);
    const options = {
      jpeg: { size, quality: JPEG_QUALITY },
      thumbnail: { size: limitSize(size, THUMBNAIL_SIDE_PX), quality: THUMBNAIL_QUALITY },
    };
    stamp = recordStamp(graphics, size, content);
    const { jpeg, thumbnail } = await graphics.runRasterWorklet(encodeStampedImages, originalImage, stamp, options);
    return {
      jpeg: insertMetadata(jpeg, originalBytes, { ...content, ...options.jpeg.size }),
      thumbnail: insertMetadata(thumbnail, originalBytes, { ...content, ...options.thumbnail.size }),
    };
  } finally {
    originalImage.dispose();
    stamp?.dispose();
  }
};
