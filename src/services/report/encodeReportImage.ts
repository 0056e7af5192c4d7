import type { SkImage } from '@shopify/react-native-skia';
import type { Services } from '@/services/createServices';
import { readPhotoFile } from '@/services/photos/photoFiles';
import { decodePhotoImage } from '@/services/stamp/decodePhotoImage';
import { encodeScaledJpeg, getImageSize, limitSize } from '@/services/stamp/imageCodec';
import type { RasterSkia } from '@/types/graphics.types';
import { MAX_IMAGE_BYTES } from './reportLimits';

/** At least 230 dpi at the printed size. */
const MAX_SIDE_PX = 800;
const JPEG_QUALITY = 70;
const RETRY_SCALE = 0.8;

const encodeWithinByteLimit = (skia: RasterSkia, image: SkImage): Uint8Array => {
  'worklet';
  for (let sidePx = MAX_SIDE_PX; ; sidePx *= RETRY_SCALE) {
    const jpeg = encodeScaledJpeg(skia, image, { size: limitSize(getImageSize(image), sidePx), quality: JPEG_QUALITY });
    if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
  }
};

/** Downscales the photo's current stamped JPEG until it fits `MAX_IMAGE_BYTES`. */
export const encodeReportImage = async (
  { fileStorage, graphics, renderQueue }: Services,
  photoId: string,
): Promise<Uint8Array> => {
  const photo = await renderQueue.ensureRendered(photoId);
  const image = decodePhotoImage(graphics.skia, await readPhotoFile(fileStorage, photo, photo.stampedPath), photo);
  try {
    return await graphics.runRasterWorklet(encodeWithinByteLimit, image);
  } finally {
    image.dispose();
  }
};
