import { removeDiacritics } from '@/utils/text';

/** Reduces `text` to at most `maxLength` ASCII letters, digits and single inner `-` or `_`. The result may be empty. */
export const sanitizeFileName = (text: string, maxLength: number): string =>
  removeDiacritics(text)
    .replace(/[^\w-]+/g, '-')
    .replace(/[-_]{2,}/g, (separators) => (separators.includes('_') ? '_' : '-'))
    .replace(/^[-_]/, '')
    .slice(0, maxLength)
    .replace(/[-_]$/, '');
