import { and, eq, not } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { isInList } from '@/services/database/conditions';
import { photos, spans, surveys, voiceNotes } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { editPhoto } from '@/services/photos/editPhoto';
import { parseTemplateInputs } from '@/services/templates/templateValues';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { DraftEntry } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Span, Survey, SurveyDraft } from '@/types/survey.types';
import type { TemplateValues, TemplateVersion } from '@/types/template.types';
import { getSurveyDraft, isNewActivePhoto, listStoredEntries } from './draftQueries';
import { assignPhotos } from './photoAssignments';
import { getSurvey, listSurveySpans } from './surveyQueries';
import { buildValueColumns, insertSurvey } from './surveyRows';

// Every function here runs inside `commitWrite`.

/** Everything that a draft would change. */
export interface DraftContent {
  survey: Survey;
  template: TemplateVersion | null;
  draft: SurveyDraft;
  /** The added and the edited photos. */
  entries: DraftEntry[];
  values: TemplateValues;
  hasEditedValues: boolean;
}

export const readDraftContent = (transaction: Database, surveyId: string): DraftContent => {
  const survey = getSurvey(transaction, surveyId);
  const template = findTemplateVersion(transaction, survey.templateVersionId);
  const draft = getSurveyDraft(transaction, surveyId);
  const values = parseTemplateInputs(template?.fields ?? [], draft.templateInputs);
  const hasEditedValues = !isDeepEqual(values, parseTemplateInputs(template?.fields ?? [], draft.initialInputs));
  return { survey, template, draft, entries: listStoredEntries(transaction, surveyId), values, hasEditedValues };
};

/** With a template that has no steps, a changed value describes the new photo, and earlier photos keep their values. */
export const describesAnotherAsset = ({ template, hasEditedValues }: DraftContent): boolean =>
  hasEditedValues && template?.photoSteps.length === 0;

/** Moves the photos that the draft has added to a saved survey into a new open survey, and returns the draft's survey. */
export const separateNewPhotos = (transaction: Database, { survey, template, entries }: DraftContent): Survey => {
  if (survey.state === 'open' || !entries.some(isNewActivePhoto)) return survey;
  const newSurvey = insertSurvey(transaction, { state: 'open', pointId: survey.pointId, template });
  const newPhotoIds = entries.filter(({ draft }) => draft.isNewPhoto).map(({ photo }) => photo.id);
  assignPhotos(transaction, newSurvey, isInList(photos.id, newPhotoIds));
  return newSurvey;
};

export const applyPhotoDraft = (transaction: Database, { photo, draft }: DraftEntry): void => {
  transaction.delete(voiceNotes).where(eq(voiceNotes.photoId, photo.id)).run();
  if (draft.voiceNote) transaction.insert(voiceNotes).values(draft.voiceNote).run();
  editPhoto(transaction, photo, {
    note: draft.note.trim(),
    photoStep: draft.photoStep,
    annotationStrokes: draft.annotationStrokes,
    voiceNoteId: draft.voiceNote?.id ?? null,
  });
};

const replaceSpans = (transaction: Database, surveyId: string, draftSpans: Span[]): void => {
  const storedIds = listSurveySpans(transaction, surveyId).map(({ id }) => id);
  const draftIds = draftSpans.map(({ id }) => id);
  transaction
    .delete(spans)
    .where(and(eq(spans.surveyId, surveyId), not(isInList(spans.id, draftIds))))
    .run();
  draftSpans.forEach((span, order) => {
    // A separated survey copies the spans of another, and a target may have been deleted since the draft named it.
    const id = storedIds.includes(span.id) ? span.id : createUuid();
    const row = { ...span, id, surveyId, order, targetPointId: readPointLink(transaction, span.targetPointId).pointId };
    transaction.insert(spans).values(row).onConflictDoUpdate({ target: spans.id, set: row }).run();
  });
};

/** Writes the draft's values, position and spans to `survey`. Nothing becomes new for export unless it differs. */
export const applySurveyDraft = (
  transaction: Database,
  { survey, template, draft, values }: DraftContent,
  status: Pick<Survey, 'state' | 'hasProblem'>,
): void => {
  const columns = {
    ...status,
    ...buildValueColumns(template?.fields ?? [], values),
    measuredPosition: draft.measuredPosition,
  };
  const savedSurvey = { ...survey, ...columns };
  if (isDeepEqual(savedSurvey, survey) && isDeepEqual(draft.spans, listSurveySpans(transaction, survey.id))) return;

  transaction
    .update(surveys)
    .set({ ...columns, updatedAt: Date.now(), exportedAt: null })
    .where(eq(surveys.id, survey.id))
    .run();
  replaceSpans(transaction, survey.id, draft.spans);
  if (!isDeepEqual(values, survey.templateValues)) assignPhotos(transaction, savedSurvey);
};
