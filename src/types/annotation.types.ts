export type StrokeColor = 'red' | 'yellow' | 'white';
export type StrokeWidth = 'thin' | 'medium' | 'thick';

/** Fractions of the upright image's width and height. */
export type NormalizedPoint = [x: number, y: number];

export interface Pen {
  color: StrokeColor;
  width: StrokeWidth;
}

/** A stroke of one point is a dot. */
export interface Stroke extends Pen {
  points: NormalizedPoint[];
}
