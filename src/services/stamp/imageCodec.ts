import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size, SkiaModule } from '@/types/graphics.types';

// The caller disposes every SkImage returned here. Pixel memory is native, and garbage collection frees it too late.

/** Applies the EXIF orientation. Returns null if `bytes` is not an image. `bytes` must span its whole buffer. */
export const decodeImage = ({ Skia }: SkiaModule, bytes: Uint8Array): SkImage | null => {
  const data = Skia.Data.fromBytes(bytes);
  try {
    return Skia.Image.MakeImageFromEncoded(data);
  } finally {
    data.dispose();
  }
};

export const getImageSize = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** Runs `draw` on a CPU surface, which unlike a GPU surface has no texture size limit. */
export const rasterizeImage = ({ Skia }: SkiaModule, size: Size, draw: (canvas: SkCanvas) => void): SkImage => {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a surface: width=${size.width}, height=${size.height}`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
};

export const encodeJpeg = ({ ImageFormat }: SkiaModule, image: SkImage, quality: number): Uint8Array =>
  image.encodeToBytes(ImageFormat.JPEG, quality);

/** Encodes a copy of `image` whose longer side is at most `maxSidePx`. */
export const encodeScaledJpeg = (skia: SkiaModule, image: SkImage, maxSidePx: number, quality: number): Uint8Array => {
  const { width, height } = getImageSize(image);
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const scaledSize = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };

  const scaledImage = rasterizeImage(skia, scaledSize, (canvas) => {
    canvas.scale(scaledSize.width / width, scaledSize.height / height);
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.Nearest);
  });
  try {
    return encodeJpeg(skia, scaledImage, quality);
  } finally {
    scaledImage.dispose();
  }
};
