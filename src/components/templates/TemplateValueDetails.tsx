import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { Photo } from '@/types/photo.types';

interface TemplateValueDetailsProps {
  photo: Photo;
}

/** Shows a photo's values under the labels that its template had at capture. */
export const TemplateValueDetails: FC<TemplateValueDetailsProps> = ({ photo }) => {
  const { t } = useTranslation();
  const { templateId, templateSnapshot, templateValues } = photo;
  const isTemplateDeleted = useGetTemplateQuery(templateId ?? skipToken).currentData === null;
  if (!templateSnapshot) return null;

  const blankValue = <AppText color="caption">{t('templates.blankValue')}</AppText>;
  return (
    <Section title={templateSnapshot.name} aside={isTemplateDeleted ? t('templates.deletedLabel') : undefined}>
      {templateSnapshot.fields.map(({ id, label }) => {
        const value = templateValues[id];
        return (
          <DetailRow key={id} label={label} value={value === undefined ? blankValue : formatTemplateValue(value)} />
        );
      })}
    </Section>
  );
};
