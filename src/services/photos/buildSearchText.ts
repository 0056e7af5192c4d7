import type { Photo } from '@/types/photo.types';
import type { Survey } from '@/types/survey.types';
import { normalizeSearchText } from '@/utils/text';

// Normalized text contains neither separator, so SQL can replace the part before the first or after the second.
export const POINT_TEXT_SEPARATOR = '\t';
export const SURVEY_TEXT_SEPARATOR = '\n';

/** Includes the point's name and the survey's values, so that a search reads one index and no other table. */
export const buildSearchText = (
  { note, pointName, photoStep }: Pick<Photo, 'note' | 'pointName' | 'photoStep'>,
  survey: Pick<Survey, 'searchText'>,
): string =>
  normalizeSearchText(pointName ?? '') +
  POINT_TEXT_SEPARATOR +
  normalizeSearchText(`${note} ${photoStep ?? ''}`) +
  SURVEY_TEXT_SEPARATOR +
  survey.searchText;
