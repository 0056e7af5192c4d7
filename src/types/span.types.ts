import type { Coordinates } from './geo.types';
import type { Span } from './survey.types';
import type { TemplateField } from './template.types';

/** A mission point at one end of a span. */
export interface SpanPoint extends Coordinates {
  id: string;
  name: string;
}

/** A span of a survey, with its computed values up to date. */
export interface OutgoingSpan {
  span: Span;
  target: SpanPoint | null;
}

/** A span that was entered at its other end, reversed so that its target is that end. */
export interface IncomingSpan {
  span: Span;
  /** The span fields of the survey that holds it. */
  fields: TemplateField[];
}
