import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { BundledFont, RasterSkia, SkiaModule } from '@/types/graphics.types';

/** In fallback order. Each font is registered under its own name. */
export const STAMP_FONTS: BundledFont[] = ['stamp', 'symbols'];

export interface Graphics {
  skia: SkiaModule;
  fontProvider: SkTypefaceFontProvider;
  /**
   * Runs `worklet` off the JavaScript thread. Dispose its Skia arguments only after the promise settles.
   * Skia's host objects cache their methods without a lock, so `worklet` must use no object that a mounted `Canvas`
   * uses on the UI thread. Of the factories, that leaves `Skia.Surface`, and plain functions such as `Skia.Paint`.
   */
  runRasterWorklet: <Arguments extends unknown[], Result>(
    worklet: (skia: RasterSkia, ...workletArguments: Arguments) => Result,
    ...workletArguments: Arguments
  ) => Promise<Result>;
}

export const createGraphics = async (
  skia: SkiaModule,
  { readFont, runWorklet }: ServiceAdapters,
): Promise<Graphics> => {
  const { Skia, BlendMode, FilterMode, ImageFormat, MipmapMode } = skia;
  const rasterSkia = { Skia, BlendMode, FilterMode, ImageFormat, MipmapMode };

  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const font of STAMP_FONTS) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(await readFont(font)));
    if (!typeface) throw new Error(`Cannot decode a bundled font: font=${font}`);
    fontProvider.registerFont(typeface, font);
  }
  return {
    skia,
    fontProvider,
    runRasterWorklet: (worklet, ...workletArguments) => runWorklet(worklet, rasterSkia, ...workletArguments),
  };
};
