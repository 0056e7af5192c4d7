/** The part of react-native-skia that services use. Node passes its headless build. */
export type SkiaModule = Pick<
  typeof import('@shopify/react-native-skia'),
  'Skia' | 'FilterMode' | 'ImageFormat' | 'MipmapMode' | 'PaintStyle' | 'StrokeCap' | 'StrokeJoin'
>;

export type BundledFont = 'stamp' | 'regular' | 'medium' | 'bold';

export interface Size {
  width: number;
  height: number;
}
