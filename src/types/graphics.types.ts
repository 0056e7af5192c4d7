/** The part of react-native-skia that services use. Node passes its headless build. */
export type SkiaModule = Pick<
  typeof import('@shopify/react-native-skia'),
  'Skia' | 'BlendMode' | 'FilterMode' | 'ImageFormat' | 'MipmapMode' | 'PaintStyle' | 'StrokeCap' | 'StrokeJoin'
>;

/** The part that worklets use. Unlike the module namespace, it can be copied to another runtime. */
export type RasterSkia = Pick<SkiaModule, 'Skia' | 'BlendMode' | 'FilterMode' | 'ImageFormat' | 'MipmapMode'>;

export type BundledFont = 'stamp' | 'regular' | 'medium' | 'bold' | 'symbols';

export interface Size {
  width: number;
  height: number;
}
