import type { Photo } from '@/types/photo.types';
import type { Survey } from '@/types/survey.types';
import { normalizeSearchText } from '@/utils/text';

/** Includes the survey's text, so that a search reads one index and no other table. */
export const buildSearchText = (
  { note, pointName, photoStep }: Pick<Photo, 'note' | 'pointName' | 'photoStep'>,
  survey: Pick<Survey, 'searchText'>,
): string => `${normalizeSearchText([note, pointName, photoStep].join(' '))} ${survey.searchText}`.trim();
