import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createTemplate, deleteTemplate } from '@/services/templates/editTemplates';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import { shareTemplate } from '@/services/templates/shareTemplate';
import type { Template } from '@/types/template.types';

/** Returns the function that offers to share, duplicate or delete `template`. */
export const useTemplateMenu = (template: Template): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, requestChoice, requestConfirmation } = useFeedback();

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deleteTitle', { name: template.name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTemplate(services, template.id);
  };

  return () =>
    runAction(async () => {
      const runChoice = await requestChoice<() => unknown>({
        title: template.name,
        message: formatTemplateSummary(template),
        choices: [
          { label: t('common.share'), value: () => shareTemplate(services, template), variant: 'primary' },
          { label: t('templates.duplicate'), value: () => createTemplate(services, template), variant: 'secondary' },
          { label: t('common.delete'), value: confirmAndDelete, variant: 'danger' },
        ],
      });
      await runChoice?.();
    });
};
