import type { PhotoStatus } from '@/types/photo.types';
import type { SurveyState } from '@/types/survey.types';
import type { TemplateInputs, TemplateValues, TemplateVersion } from '@/types/template.types';

/** The columns of a version 1 photo that decide its survey. */
export interface LegacyPhoto {
  id: string;
  status: PhotoStatus;
  createdAt: number;
  exportedAt: number | null;
  /** Null if the photo has no point, or its point has been deleted. */
  pointId: string | null;
  pointName: string | null;
  seriesId: string | null;
  /** The number of photos that have `seriesId`, at any point. */
  seriesSize: number;
  photoStep: string | null;
  note: string;
  template: TemplateVersion | null;
  values: TemplateValues;
  draft: { isNewPhoto: boolean; templateInputs: TemplateInputs } | null;
}

/** The photos of one future survey, and the union of their values. */
export interface PhotoGroup extends Pick<LegacyPhoto, 'template' | 'values'> {
  state: SurveyState;
  photos: [LegacyPhoto, ...LegacyPhoto[]];
}
