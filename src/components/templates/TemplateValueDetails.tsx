import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { TemplateValues, TemplateVersion } from '@/types/template.types';

interface TemplateValueDetailsProps {
  template: TemplateVersion;
  values: TemplateValues;
}

/** Shows a survey's values under the labels of its own template version. */
export const TemplateValueDetails: FC<TemplateValueDetailsProps> = ({ template, values }) => {
  const { t } = useTranslation();
  const isTemplateDeleted = useGetTemplateQuery(template.templateId).currentData === null;

  const blankValue = <AppText color="caption">{t('templates.blankValue')}</AppText>;
  return (
    <Section title={template.name} aside={isTemplateDeleted ? t('templates.deletedLabel') : undefined}>
      {template.fields.map(({ id, label }) => {
        const value = values[id];
        return (
          <DetailRow key={id} label={label} value={value === undefined ? blankValue : formatTemplateValue(value)} />
        );
      })}
    </Section>
  );
};
