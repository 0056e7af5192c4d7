import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { importTemplate, type ConflictResolver } from '@/services/templates/importTemplate';
import { readTemplateFile } from '@/services/templates/templateFile';
import type { PickedFile } from '@/types/storage.types';

/** Returns the function that imports a template file and reports the result. Call it inside `runAction`. */
export const useImportTemplateFile = (): ((file: PickedFile) => Promise<void>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice, showToast } = useFeedback();

  const resolveConflict: ConflictResolver = ({ name }) =>
    requestChoice({
      title: t('templates.file.conflictTitle', { name }),
      message: t('templates.file.conflictMessage'),
      choices: [
        { label: t('templates.file.keepBoth'), value: 'keepBoth', variant: 'primary' },
        { label: t('templates.file.replace'), value: 'replace', variant: 'danger' },
      ],
    });

  return async (file) => {
    const { status, name } = await importTemplate(services, await readTemplateFile(file), resolveConflict);
    showToast({ message: t(`templates.file.${status}`, { name }) });
  };
};
