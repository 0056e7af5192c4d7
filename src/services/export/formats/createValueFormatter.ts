import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { CellValue } from '@/types/export.types';

export type ValueFormatter = (value: NonNullable<CellValue>) => string;

/** Translates "Yes" and "No" once: doing so for each cell takes longer than formatting the rest of a table. */
export const createValueFormatter = (): ValueFormatter => {
  const yesLabel = formatTemplateValue(true);
  const noLabel = formatTemplateValue(false);
  return (value) => {
    if (typeof value === 'boolean') return value ? yesLabel : noLabel;
    return formatTemplateValue(value);
  };
};
