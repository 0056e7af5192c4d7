import { i18n } from '@/i18n/i18n';
import type { TemplateContent } from '@/types/template.types';
import { joinLabels } from '@/utils/photoLabels';

/** Returns "4 photos · 5 fields · spans" in the current language. The photo count is omitted without photo steps. */
export const formatTemplateSummary = ({ fields, photoSteps, spanFields }: TemplateContent): string =>
  joinLabels([
    photoSteps.length > 0 && i18n.t('common.photoCount', { count: photoSteps.length }),
    i18n.t('templates.fieldCount', { count: fields.length }),
    spanFields && i18n.t('templates.withSpans'),
  ]);
