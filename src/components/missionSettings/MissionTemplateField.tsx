import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/shared/SelectField';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import type { Template } from '@/types/template.types';

interface MissionTemplateFieldProps {
  templates: Template[];
  templateId: string | null;
  onChange: (templateId: string | null) => void;
}

export const MissionTemplateField: FC<MissionTemplateFieldProps> = ({ templates, templateId, onChange }) => {
  const { t } = useTranslation();
  const options = templates.map((template) => ({
    value: template.id,
    name: template.name,
    caption: formatTemplateSummary(template),
  }));
  return (
    <SelectField
      icon="assignment"
      label={t('missions.settings.template')}
      options={[{ value: null, name: t('missions.settings.noTemplate') }, ...options]}
      value={templateId}
      onChange={onChange}
    />
  );
};
