import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import type { TemplateFormValues } from '@/services/templates/templateForm';
import { FieldListEditor } from './FieldListEditor';
import { FormCheckbox } from './FormCheckbox';

export const SpanSettings: FC = () => {
  const { t } = useTranslation();
  const hasSpans = useWatch<TemplateFormValues, 'hasSpans'>({ name: 'hasSpans' });
  return (
    <>
      <Section title={t('spans.title')}>
        <AppText variant="caption" color="caption">
          {t('templates.editor.spansHint')}
        </AppText>
        <FormCheckbox name="hasSpans" label={t('templates.editor.hasSpans')} />
      </Section>
      {hasSpans && <FieldListEditor listName="spanFields" />}
    </>
  );
};
