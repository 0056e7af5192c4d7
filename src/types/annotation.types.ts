export type StrokeColor = 'red' | 'yellow' | 'white';
export type StrokeWidth = 'thin' | 'medium' | 'thick';
type StrokeShape = 'arrow' | 'ellipse';

export type AnnotationTool = 'freehand' | StrokeShape | 'pan';

/** Fractions of the upright image's width and height. */
export type NormalizedPoint = [x: number, y: number];

export interface Pen {
  color: StrokeColor;
  width: StrokeWidth;
  /** Absent for a freehand line. */
  shape?: StrokeShape;
}

/** A freehand stroke of one point is a dot. An arrow has its tail and tip, an ellipse two opposite corners of its bounds. */
export interface Stroke extends Pen {
  points: NormalizedPoint[];
}
