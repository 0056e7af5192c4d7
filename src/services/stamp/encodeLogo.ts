import type { SkColor, SkImage } from '@shopify/react-native-skia';
import { formatByteSize } from '@/i18n/localizedFormats';
import { palette } from '@/theme/palette';
import type { RasterSkia } from '@/types/graphics.types';
import type { PickedFile } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';
import type { Graphics } from './createGraphics';
import { decodeImage, getImageSize, limitSize, scaleImage } from './imageCodec';

const MAX_FILE_BYTES = 20_000_000;
const MAX_MEGAPIXELS = 50;
const MAX_SIDE_PX = 600;
const JPEG_QUALITY = 92;

const encodeOpaqueImage = (skia: RasterSkia, image: SkImage, background: SkColor): string => {
  'worklet';
  const size = limitSize(getImageSize(image), MAX_SIDE_PX);
  const opaqueImage = scaleImage(skia, image, size, (canvas) => canvas.drawColor(background, skia.BlendMode.DstOver));
  try {
    return opaqueImage.encodeToBase64(skia.ImageFormat.JPEG, JPEG_QUALITY);
  } finally {
    opaqueImage.dispose();
  }
};

const createSizeError = ({ fileName, sizeBytes }: PickedFile): UserFacingError =>
  new UserFacingError(`Logo is too large: sizeBytes=${sizeBytes}`, 'settings.surveyor.logoTooLarge', {
    fileName,
    size: formatByteSize(MAX_FILE_BYTES),
    megapixels: MAX_MEGAPIXELS,
  });

/** Resolves to the data URI of a downscaled JPEG of `file`, in which transparent pixels are white. */
export const encodeLogo = async (graphics: Graphics, file: PickedFile): Promise<string> => {
  const { fileName, sizeBytes } = file;
  if (sizeBytes > MAX_FILE_BYTES) throw createSizeError(file);
  const image = sizeBytes > 0 && decodeImage(graphics.skia, await file.readBytes());
  if (!image) {
    throw new UserFacingError(`Cannot decode the logo: fileName=${fileName}`, 'settings.surveyor.notAnImage', {
      fileName,
    });
  }
  try {
    if (image.width() * image.height() > MAX_MEGAPIXELS * 1e6) throw createSizeError(file);
    const background = graphics.skia.Skia.Color(palette.white);
    return `data:image/jpeg;base64,${await graphics.runRasterWorklet(encodeOpaqueImage, image, background)}`;
  } finally {
    image.dispose();
  }
};
