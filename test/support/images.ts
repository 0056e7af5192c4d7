import { createWorker } from 'tesseract.js';
import englishData from '@tesseract.js-data/eng';
import { decodeImage, getImageSize } from '@/services/stamp/imageCodec';

/** Decodes `jpeg`. `readPixel` takes fractions of the width and height, and returns `[red, green, blue]`. */
export const inspectImage = (skia, jpeg) => {
  const image = decodeImage(skia, jpeg);
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
  });
  image.dispose();
  const readPixel = (x, y) => {
    const offset = 4 * (Math.floor(y * size.height) * size.width + Math.floor(x * size.width));
    return [...pixels.subarray(offset, offset + 3)];
  };
  return { ...size, readPixel };
};

/** Reads a bottom stamp of `lineCount` lines by OCR, which reads ± as + and · as -. */
export const recognizeStampText = async (jpeg, { width, height }, lineCount) => {
  const bandHeight = Math.floor(height * (0.029 * lineCount + 0.022));
  const worker = await createWorker('eng', 1, { langPath: englishData.langPath, cacheMethod: 'none' });
  try {
    const rectangle = { left: 0, top: height - bandHeight, width, height: bandHeight };
    return (await worker.recognize(Buffer.from(jpeg), { rectangle })).data.text;
  } finally {
    await worker.terminate();
  }
};

/** Returns `jpeg` with an EXIF segment that holds only `orientation`, from 1 to 8. */
export const insertOrientationTag = (jpeg, orientation) => {
  const header = `ffd8 ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return new Uint8Array([...Buffer.from(header.replaceAll(' ', ''), 'hex'), ...jpeg.subarray(2)]);
};
