import { eq } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { photoDrafts, photos, surveyDrafts, surveys } from '@/services/database/schema';
import { retargetSpan } from '@/services/spans/retargetSpans';
import { applyPhotoDraft, readDraftContent } from '@/services/surveys/applyDraft';
import { getSurveyDraft } from '@/services/surveys/draftQueries';
import { startSurvey, writeSurveyDraft } from '@/services/surveys/openDraft';
import { assignPhotos } from '@/services/surveys/photoAssignments';
import { listSurveySpans } from '@/services/surveys/surveyQueries';

/**
 * Corrects the point of the survey in progress: its new photos and spans and the values typed so far continue as a new
 * survey at `pointId`. A saved survey that had been resumed by mistake keeps its own photos and values.
 */
export const moveCaptureToPoint = (services: Services, surveyId: string, pointId: string): void =>
  commitWrite(services, 'photos', (transaction) => {
    const { survey, template, draft, entries } = readDraftContent(transaction, surveyId);
    const isOpen = survey.state === 'open';
    const newPhotoIds = entries.filter((entry) => entry.draft.isNewPhoto).map(({ photo }) => photo.id);
    const storedSpanIds = listSurveySpans(transaction, surveyId).map(({ id }) => id);
    const addedSpans = draft.spans.filter(({ id }) => !storedSpanIds.includes(id));
    const isMoved = isOpen ? eq(photos.surveyId, surveyId) : isInList(photos.id, newPhotoIds);
    for (const entry of entries.filter(({ photo }) => !newPhotoIds.includes(photo.id))) {
      applyPhotoDraft(transaction, entry);
      transaction.delete(photoDrafts).where(eq(photoDrafts.photoId, entry.photo.id)).run();
    }
    transaction.delete(surveyDrafts).where(eq(surveyDrafts.surveyId, surveyId)).run();

    const start = { pointId, template };
    const newSurvey = startSurvey(transaction, start);
    transaction.update(photos).set({ replacedPhotoId: null }).where(isMoved).run();
    assignPhotos(transaction, newSurvey, isMoved);
    if (isOpen) transaction.delete(surveys).where(eq(surveys.id, surveyId)).run();

    const typedInputs = Object.entries(draft.templateInputs).filter(
      ([fieldId, input]) => !isDeepEqual(input, draft.initialInputs[fieldId]),
    );
    const newDraft = getSurveyDraft(transaction, newSurvey.id);
    writeSurveyDraft(transaction, newSurvey.id, {
      isCapturing: true,
      selectedPhotoId: newPhotoIds.find((photoId) => photoId === draft.selectedPhotoId),
      templateInputs: { ...newDraft.initialInputs, ...Object.fromEntries(typedInputs) },
      spans: [
        ...newDraft.spans,
        ...addedSpans.flatMap((span) => retargetSpan(transaction, span, survey.pointId, pointId) ?? []),
      ],
      ...(isOpen && {
        skippedSteps: draft.skippedSteps,
        measuredPosition: draft.measuredPosition,
      }),
    });
  });
