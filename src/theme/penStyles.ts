import type { StrokeColor, StrokeWidth } from '@/types/annotation.types';

export const penColors: Record<StrokeColor, string> = { red: '#FF1F1F', yellow: '#FFE600', white: '#FFFFFF' };

/** Fractions of the image's longer side, so that a pen is equally wide in portrait and landscape. */
export const penWidthRatios: Record<StrokeWidth, number> = { thin: 0.004, medium: 0.008, thick: 0.016 };
