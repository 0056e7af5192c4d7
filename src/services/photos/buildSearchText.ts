import type { Photo } from '@/types/photo.types';
import type { TemplateValue } from '@/types/template.types';
import { normalizeSearchText } from '@/utils/text';

const listSearchTerms = (value: TemplateValue): string[] => {
  if (typeof value === 'boolean') return [];
  // A number matches with either decimal separator.
  return typeof value === 'number' ? [String(value), String(value).replace('.', ',')] : [value];
};

export const buildSearchText = (photo: Pick<Photo, 'note' | 'pointName' | 'photoStep' | 'templateValues'>): string => {
  const valueTerms = Object.values(photo.templateValues).flatMap(listSearchTerms);
  return normalizeSearchText([...new Set([photo.note, photo.pointName, photo.photoStep, ...valueTerms])].join(' '));
};
