import type { SkImage } from '@shopify/react-native-skia';
import type { RasterSkia } from '@/types/graphics.types';
import { UserFacingError } from '@/utils/errors';
import { describePhoto } from '@/utils/photoLabels';
import type { StampContent } from './buildStampLines';
import { decodeImage } from './imageCodec';

/** Like `decodeImage`, but throws an error that names `photo` if `bytes` is not an image. */
export const decodePhotoImage = (skia: RasterSkia, bytes: Uint8Array, photo: StampContent): SkImage => {
  const image = decodeImage(skia, bytes);
  if (image) return image;
  throw new UserFacingError(`Cannot decode the image: photoId=${photo.id}`, 'errors.unreadableImage', {
    photo: describePhoto(photo),
  });
};
