import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { RasterSkia, Size } from '@/types/graphics.types';

// The caller disposes every SkImage returned here. Pixel memory is native, and garbage collection frees it too late.

/**
 * Reads the header only: the pixels are decoded when the image is drawn. Applies the EXIF orientation.
 * Returns null if `bytes` is not an image. `bytes` must span its whole buffer.
 */
export const decodeImage = ({ Skia }: RasterSkia, bytes: Uint8Array): SkImage | null => {
  const data = Skia.Data.fromBytes(bytes);
  try {
    return Skia.Image.MakeImageFromEncoded(data);
  } finally {
    data.dispose();
  }
};

export const getImageSize = (image: SkImage): Size => {
  'worklet';
  return { width: image.width(), height: image.height() };
};

/** Scales a size down, never up, until its longer side is at most `maxSidePx`. */
export const limitSize = ({ width, height }: Size, maxSidePx: number): Size => {
  'worklet';
  const longerSide = Math.max(width, height);
  const limitedSide = Math.min(longerSide, Math.floor(maxSidePx));
  return {
    width: Math.ceil((width * limitedSide) / longerSide),
    height: Math.ceil((height * limitedSide) / longerSide),
  };
};

/** Runs `draw` on a CPU surface, which unlike a GPU surface has no texture size limit and works on any thread. */
export const rasterizeImage = ({ Skia }: RasterSkia, size: Size, draw: (canvas: SkCanvas) => void): SkImage => {
  'worklet';
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a surface: width=${size.width}, height=${size.height}`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
};

/** Returns a copy of `image` at `size`, on which `drawOverlay` has drawn. */
export const scaleImage = (
  skia: RasterSkia,
  image: SkImage,
  size: Size,
  drawOverlay?: (canvas: SkCanvas) => void,
): SkImage => {
  'worklet';
  return rasterizeImage(skia, size, (canvas) => {
    // The surface is empty, so blending would only cost time.
    const paint = skia.Skia.Paint();
    paint.setBlendMode(skia.BlendMode.Src);
    paint.setAntiAlias(false);
    canvas.save();
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.Nearest, paint);
    canvas.restore();
    paint.dispose();
    drawOverlay?.(canvas);
  });
};

/** `quality` is from 0 to 100. */
export const encodeJpeg = ({ ImageFormat }: RasterSkia, image: SkImage, quality: number): Uint8Array => {
  'worklet';
  return image.encodeToBytes(ImageFormat.JPEG, quality);
};
