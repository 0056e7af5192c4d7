import type { Services } from '@/services/createServices';
import { findPoint, readPointLink } from '@/services/missions/pointQueries';
import { findPhoto, findPhotoDraft } from '@/services/photos/photoQueries';
import { readStampOptions } from '@/services/settings/readStampOptions';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { MissionPoint } from '@/types/mission.types';
import type { DraftEntry, Photo, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyForm, SurveyRecord } from '@/types/survey.types';
import { findSurveyDraft, findSurveyForm } from './draftQueries';
import { readSurveyContext, type SurveyContext } from './surveyContext';
import { getSurvey, listSurveysAtPoint } from './surveyQueries';
import { buildSurveySteps, findCurrentStep } from './surveySteps';

/** What the form shows. The photo of each entry has its unsaved content. */
export interface SurveyFormView extends SurveyForm {
  link: PointLink;
  context: SurveyContext;
  /** The point that Done or Problem would close. Null if the form only corrects a record. */
  closablePoint: MissionPoint | null;
  /** True if the form was opened while Capture still waits for a photo of this survey. */
  isCapturePending: boolean;
}

/** What Photo Detail shows. */
export interface PhotoView extends Pick<SurveyRecord, 'survey' | 'template'> {
  photo: Photo;
  /** True if `photo` has content that its survey has not saved yet. */
  hasDraft: boolean;
}

/** Returns the photo as Save would store it. */
const previewPhoto = (database: Database, { photo, draft }: DraftEntry): Photo => ({
  ...photo,
  note: draft.note,
  photoStep: draft.photoStep,
  annotationStrokes: draft.annotationStrokes,
  voiceNoteId: draft.voiceNote?.id ?? null,
  stampOptions: readStampOptions(database, photo),
});

const findClosablePoint = (database: Database, survey: Survey): MissionPoint | null => {
  const point = findPoint(database, survey.pointId);
  // `reportProblem` closes the point's latest draft.
  const latestEdited = listSurveysAtPoint(database, survey.pointId).find(({ id }) => findSurveyDraft(database, id));
  if (!point || survey.hasProblem || latestEdited?.id !== survey.id) return null;
  return survey.state === 'open' || (survey.isCurrent && point.visitOutcome !== 'done') ? point : null;
};

/** Returns null if the survey has no draft. */
export const findSurveyFormView = ({ database }: Services, surveyId: string): SurveyFormView | null => {
  const form = findSurveyForm(database, surveyId);
  if (!form) return null;
  const { survey, template, draft } = form;
  const entries = form.entries.map((entry) => ({ ...entry, photo: previewPhoto(database, entry) }));
  const storedPhotos = form.entries.map(({ photo }) => photo);
  const steps = buildSurveySteps(template?.photoSteps ?? [], storedPhotos, draft.skippedSteps);
  return {
    ...form,
    entries,
    link: readPointLink(database, survey.pointId),
    context: readSurveyContext(database, survey, template, draft),
    closablePoint: findClosablePoint(database, survey),
    isCapturePending: draft.isCapturing && (draft.selectedStep ?? findCurrentStep(steps, null)) !== null,
  };
};

export const findPhotoView = ({ database }: Services, photoId: string): PhotoView | null => {
  const photo = findPhoto(database, photoId);
  if (!photo || photo.status === 'deleted') return null;
  const survey = getSurvey(database, photo.surveyId);
  const draft = findPhotoDraft(database, photoId);
  return {
    photo: draft ? previewPhoto(database, { photo, draft }) : photo,
    survey,
    template: findTemplateVersion(database, survey.templateVersionId),
    hasDraft: draft !== null,
  };
};
