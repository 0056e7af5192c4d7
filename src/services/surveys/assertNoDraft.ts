import type { ParseKeys } from 'i18next';
import { isInList } from '@/services/database/conditions';
import { surveyDrafts } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';

/** Throws with `messageKey` if one of `surveyIds` has a draft. */
export const assertNoDraft = (database: Database, surveyIds: string[], messageKey: ParseKeys): void => {
  const { surveyId } = surveyDrafts;
  const [draft] = database.select({ surveyId }).from(surveyDrafts).where(isInList(surveyId, surveyIds)).all();
  if (draft) throw new UserFacingError(`Survey has a draft: surveyId=${draft.surveyId}`, messageKey);
};
