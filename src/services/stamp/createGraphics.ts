import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { SkiaModule } from '@/types/graphics.types';

export const STAMP_FONT_FAMILY = 'Stamp';

export interface Graphics {
  skia: SkiaModule;
  fontProvider: SkTypefaceFontProvider;
}

export const createGraphics = (skia: SkiaModule, stampFontBytes: Uint8Array): Graphics => {
  const { Data, Typeface, TypefaceFontProvider } = skia.Skia;
  const typeface = Typeface.MakeFreeTypeFaceFromData(Data.fromBytes(stampFontBytes));
  if (!typeface) throw new Error(`Cannot decode the stamp font: byteLength=${stampFontBytes.length}`);

  const fontProvider = TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, STAMP_FONT_FAMILY);
  return { skia, fontProvider };
};
