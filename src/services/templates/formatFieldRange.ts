import { i18n } from '@/i18n/i18n';
import { formatDecimal } from '@/i18n/localizedFormats';
import type { TemplateField } from '@/types/template.types';

/** Returns "4 to 25", "4 or more" or "25 or less" in the current language, or undefined without a bound. */
export const formatFieldRange = (field: Pick<TemplateField, 'minimum' | 'maximum'>): string | undefined => {
  const [minimum, maximum] = [field.minimum, field.maximum].map((bound) => bound !== undefined && formatDecimal(bound));
  if (minimum && maximum) return i18n.t('templates.range.between', { minimum, maximum });
  if (minimum) return i18n.t('templates.range.atLeast', { minimum });
  return maximum ? i18n.t('templates.range.atMost', { maximum }) : undefined;
};
