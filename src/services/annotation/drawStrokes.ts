// SKELETON
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Stroke } from '@/types/annotation.types';
import type { Size, SkiaModule } from '@/types/graphics.types';

export const drawStrokes: (skia: SkiaModule, canvas: SkCanvas, size: Size, strokes: Stroke[]) => void = () => undefined;
