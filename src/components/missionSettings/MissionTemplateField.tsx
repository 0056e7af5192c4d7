import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/shared/SelectField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createTemplate } from '@/services/templates/editTemplates';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import { listUnusedStarters } from '@/services/templates/starterTemplates';
import type { Template } from '@/types/template.types';

interface MissionTemplateFieldProps {
  templates: Template[];
  templateId: string | null;
  onChange: (templateId: string | null) => void;
}

/** Also offers the starters. Choosing one adds it to the user's templates. */
export const MissionTemplateField: FC<MissionTemplateFieldProps> = ({ templates, templateId, onChange }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const starters = listUnusedStarters(templates);
  // A starter has no id yet, so its option's value is its name.
  const options = [...templates, ...starters.map((starter) => ({ ...starter, id: starter.name }))].map((template) => ({
    value: template.id,
    name: template.name,
    caption: formatTemplateSummary(template),
  }));

  const selectOption = (value: string | null): void => {
    const starter = starters.find(({ name }) => name === value);
    onChange(starter ? createTemplate(services, starter).id : value);
  };

  return (
    <SelectField
      icon="assignment"
      label={t('missions.settings.template')}
      options={[{ value: null, name: t('templates.none') }, ...options]}
      value={templateId}
      onChange={(value) => runAction(() => selectOption(value))}
    />
  );
};
