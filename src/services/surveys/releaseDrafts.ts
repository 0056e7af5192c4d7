import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { surveyDrafts } from '@/services/database/schema';
import { UserFacingError } from '@/utils/errors';
import { discardDraft } from './closeDraft';
import { hasUnsavedChanges } from './draftQueries';

/** Closes the drafts of `surveyIds`, such as one that only a skipped step has opened. Throws if one has unsaved work. */
export const releaseDrafts = (services: Services, surveyIds: string[]): void => {
  const { database } = services;
  const drafts = database.select().from(surveyDrafts).where(isInList(surveyDrafts.surveyId, surveyIds)).all();
  for (const { surveyId } of drafts) {
    if (hasUnsavedChanges(services, surveyId)) {
      throw new UserFacingError(`Survey is in progress: surveyId=${surveyId}`, 'capture.finishSurveyFirst');
    }
    discardDraft(services, surveyId);
  }
};
