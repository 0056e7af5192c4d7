import type { Size } from '@/types/graphics.types';

/** Returns the largest size of `aspectRatio` (width over height) that fits within `bounds`. */
export const fitSize = (aspectRatio: number, bounds: Size): Size => {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
};
