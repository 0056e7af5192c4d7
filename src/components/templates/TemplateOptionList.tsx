import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCard } from '@/components/shared/RadioCard';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useCaptureView } from '@/hooks/capture/useCaptureView';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import { buildStarterTemplates } from '@/services/templates/starterTemplates';
import type { Template } from '@/types/template.types';
import { StarterList } from './StarterList';

interface TemplateOptionListProps {
  templates: Template[];
  onSelect: (templateId: string | null) => void;
}

export const TemplateOptionList: FC<TemplateOptionListProps> = ({ templates, onSelect }) => {
  const { t } = useTranslation();
  const templateId = useCaptureView()?.template?.templateId;
  const selectedTemplate = templates.find(({ id }) => id === templateId);
  return (
    <ScrollContent>
      <RadioCard
        label={t('templates.none')}
        caption={t('templates.noneCaption')}
        isSelected={selectedTemplate === undefined}
        onPress={() => onSelect(null)}
      />
      {templates.map((template) => (
        <RadioCard
          key={template.id}
          label={template.name}
          caption={formatTemplateSummary(template)}
          isSelected={template.id === selectedTemplate?.id}
          onPress={() => onSelect(template.id)}
        />
      ))}
      {templates.length === 0 && <StarterList starters={buildStarterTemplates()} onAdd={onSelect} />}
    </ScrollContent>
  );
};
