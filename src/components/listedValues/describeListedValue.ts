import { i18n } from '@/i18n/i18n';
import { formatFieldValue } from '@/i18n/localizedFormats';
import { isListedAnswer } from '@/services/listedValues/listedValues';
import { canBeDefect } from '@/services/templates/listDefects';
import type { ListedValue, TemplateField, TemplateValue } from '@/types/template.types';
import { truncateText } from '@/utils/text';

const MAX_QUOTED_LENGTH = 60;

/** Returns "From the list" while `answer` is the prefilled one, and otherwise "List: Metal". */
export const describeListedValue = (
  field: TemplateField,
  listedValue: ListedValue,
  answer: TemplateValue | undefined,
): string => {
  if (isListedAnswer(listedValue, answer)) {
    return i18n.t(canBeDefect(field) ? 'listedValues.asListed' : 'listedValues.fromList');
  }
  const { text, value } = listedValue;
  const isUnused = value === null && answer === undefined && !canBeDefect(field);
  return i18n.t(isUnused ? 'listedValues.unusedValue' : 'listedValues.listedValue', {
    value: truncateText(value === null ? text : formatFieldValue(field, value), MAX_QUOTED_LENGTH),
  });
};
