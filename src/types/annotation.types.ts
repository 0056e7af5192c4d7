export type StrokeColor = 'red' | 'yellow' | 'white';
export type StrokeWidth = 'thin' | 'medium' | 'thick';

/** Fractions of the upright image's width and height. */
export type NormalizedPoint = [x: number, y: number];

export interface Stroke {
  color: StrokeColor;
  width: StrokeWidth;
  points: NormalizedPoint[];
}
