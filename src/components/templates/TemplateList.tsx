import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { MessageView } from '@/components/shared/MessageView';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { listUnusedStarters } from '@/services/templates/starterTemplates';
import type { Template } from '@/types/template.types';
import { StarterList } from './StarterList';
import { TemplateRow } from './TemplateRow';

interface TemplateListProps {
  templates: Template[];
}

/** The user's templates, then the starters that are not among them. */
export const TemplateList: FC<TemplateListProps> = ({ templates }) => {
  const { t } = useTranslation();
  const starters = listUnusedStarters(templates);

  if (templates.length === 0) {
    return (
      <MessageView icon="assignment" title={t('templates.emptyTitle')} message={t('templates.emptyMessage')}>
        <StarterList starters={starters} />
      </MessageView>
    );
  }
  return (
    <ScrollContent>
      {templates.map((template) => (
        <TemplateRow key={template.id} template={template} />
      ))}
      {starters.length > 0 && (
        <AppText role="heading" variant="label">
          {t('templates.starters.title')}
        </AppText>
      )}
      <StarterList starters={starters} />
    </ScrollContent>
  );
};
