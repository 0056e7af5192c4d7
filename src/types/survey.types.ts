import type { AzimuthReference, Coordinates, MercatorPosition } from './geo.types';
import type { DraftEntry, Photo } from './photo.types';
import type { TemplateInputs, TemplateValues, TemplateVersion } from './template.types';

/** An `open` survey has never been saved. Only a `saved` one counts for its point. */
export type SurveyState = 'open' | 'saved' | 'discarded';

/** The mean of the fixes received while the surveyor stood at the asset. */
export interface MeasuredPosition extends Coordinates, MercatorPosition {
  accuracyM: number;
  fixCount: number;
}

/** One record of one asset. It owns the values, and each photo belongs to exactly one. */
export interface Survey {
  id: string;
  state: SurveyState;
  pointId: string | null;
  templateId: string | null;
  templateVersionId: string | null;
  /** True if it was closed through Problem, which exempts it from its required fields and steps. */
  hasProblem: boolean;
  /** Derived: true if it gives its point's values for its template. */
  isCurrent: boolean;
  /** Orders the surveys of a point, even if the clock has been set back. */
  creationOrder: number;
  createdAt: number;
  updatedAt: number;
  /** Null if it has changed since it was last exported. */
  exportedAt: number | null;
  surveyorName: string;
  measuredPosition: MeasuredPosition | null;
  templateValues: TemplateValues;
  /** Derived from `templateValues`, like `searchText`. */
  defectCount: number;
  searchText: string;
}

/** A cable from the surveyed asset to another point, or to something that is not in the list. */
export interface Span {
  id: string;
  /** Null if the span ends at `targetLabel`. */
  targetPointId: string | null;
  /** With a target point, its name when the span was entered, which remains if the point is deleted. */
  targetLabel: string;
  lengthM: number | null;
  /** False if the value was computed from the positions of the two points. */
  isLengthMeasured: boolean;
  azimuthDeg: number | null;
  azimuthRef: AzimuthReference | null;
  isAzimuthMeasured: boolean;
  templateValues: TemplateValues;
}

/** A span with the current name of its target, and with computed values that follow the current positions. */
export interface ResolvedSpan extends Span {
  /** From the surveyed asset to the target. Null if either position is unknown. */
  line: [Coordinates, Coordinates] | null;
}

export interface SurveyRecord {
  survey: Survey;
  template: TemplateVersion | null;
  /** The active photos: those of the steps in step order, then the others, oldest first. */
  photos: Photo[];
  spans: Span[];
}

/** The index of a photo step, or a photo that belongs to no step. */
export type StepChoice = number | 'additional';

/** The unsaved state of a survey. It exists from the first photo or the start of an edit until Save or Discard. */
export interface SurveyDraft {
  surveyId: string;
  /** True for the one draft that Capture adds photos to. */
  isCapturing: boolean;
  /** True if a relaunch opens the form. */
  isFormOpen: boolean;
  skippedSteps: string[];
  /** Overrides the next step for one photo. */
  selectedStep: StepChoice | null;
  /** The photo whose note the form shows. */
  selectedPhotoId: string | null;
  templateInputs: TemplateInputs;
  /** The saved or prefilled inputs, before any edit. */
  initialInputs: TemplateInputs;
  measuredPosition: MeasuredPosition | null;
  spans: Span[];
}

/** What the form shows. */
export interface SurveyForm extends Pick<SurveyRecord, 'survey' | 'template'> {
  draft: SurveyDraft;
  /** In the order of `SurveyRecord.photos`. */
  entries: DraftEntry[];
}

/** The text that the form holds between two autosaves. */
export interface SurveyFormValues {
  /** Note text by photo id. */
  notes: Record<string, string>;
  templateInputs: TemplateInputs;
}

export interface SurveyStep {
  stepIndex: number;
  name: string;
  photo: Photo | null;
  isSkipped: boolean;
}
