import type { Services } from '@/services/createServices';
import { readPhotoFile } from '@/services/photos/photoFiles';
import { decodeImage, encodeScaledJpeg } from '@/services/stamp/imageCodec';
import { UserFacingError } from '@/utils/errors';
import { describePhoto } from '@/utils/photoLabels';
import { MAX_IMAGE_BYTES } from './reportLimits';

/** At least 230 dpi at the printed size. */
const MAX_SIDE_PX = 800;
const JPEG_QUALITY = 70;
const RETRY_SCALE = 0.8;

/** Downscales the photo's current stamped JPEG until it fits `MAX_IMAGE_BYTES`. */
export const encodeReportImage = async (
  { fileStorage, graphics: { skia }, renderQueue }: Services,
  photoId: string,
): Promise<Uint8Array> => {
  const photo = await renderQueue.ensureRendered(photoId);
  const image = decodeImage(skia, await readPhotoFile(fileStorage, photo, photo.stampedPath));
  if (!image) {
    throw new UserFacingError(`Cannot decode the stamped JPEG: photoId=${photoId}`, 'errors.unreadableImage', {
      photo: describePhoto(photo),
    });
  }

  try {
    for (let sidePx = MAX_SIDE_PX; ; sidePx *= RETRY_SCALE) {
      const jpeg = encodeScaledJpeg(skia, image, sidePx, JPEG_QUALITY);
      if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
    }
  } finally {
    image.dispose();
  }
};
