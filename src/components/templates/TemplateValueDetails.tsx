import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { SurveyValueRows } from '@/components/survey/SurveyValueRows';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { Survey } from '@/types/survey.types';
import type { TemplateVersion } from '@/types/template.types';

interface TemplateValueDetailsProps {
  survey: Survey;
  template: TemplateVersion;
}

/** Shows a survey's values under the name and the labels of its own template version. */
export const TemplateValueDetails: FC<TemplateValueDetailsProps> = ({ survey, template }) => {
  const { t } = useTranslation();
  const isTemplateDeleted = useGetTemplateQuery(template.templateId).currentData === null;
  return (
    <Section title={template.name} aside={isTemplateDeleted ? t('templates.deletedLabel') : undefined}>
      <SurveyValueRows survey={survey} template={template} showsBlankFields />
    </Section>
  );
};
