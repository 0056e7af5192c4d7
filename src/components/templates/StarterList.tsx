import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createTemplate } from '@/services/templates/editTemplates';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import type { TemplateContent } from '@/types/template.types';

interface StarterListProps {
  starters: TemplateContent[];
  onAdd?: (templateId: string) => void;
}

export const StarterList: FC<StarterListProps> = ({ starters, onAdd }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();

  const addStarter = (starter: TemplateContent): void => {
    const template = createTemplate(services, starter);
    onAdd?.(template.id);
  };

  return starters.map((starter) => (
    <NavigationCard
      key={starter.name}
      icon="add"
      trailingIcon={null}
      label={starter.name}
      aria-label={t('templates.starters.add', { name: starter.name })}
      caption={formatTemplateSummary(starter)}
      onPress={() => runAction(() => addStarter(starter))}
    />
  ));
};
