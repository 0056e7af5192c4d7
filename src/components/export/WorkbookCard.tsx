import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFileDelivery } from '@/hooks/export/useFileDelivery';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { createWorkbookFile } from '@/services/export/createWorkbookFile';
import { WORKBOOK_MIME_TYPE } from '@/services/export/workbook/workbookXml';
import type { ExportScope } from '@/types/export.types';

interface WorkbookCardProps {
  scope: ExportScope;
}

export const WorkbookCard: FC<WorkbookCardProps> = ({ scope }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const deliverFiles = useFileDelivery();

  const deliverWorkbook = async (): Promise<void> => {
    const destination = await requestChoice({
      title: t('exporting.workbook.title'),
      message: t('exporting.workbook.description'),
      choices: [
        { label: t('exporting.workbook.share'), value: 'shareSheet', variant: 'primary' },
        { label: t('exporting.workbook.save'), value: 'directory', variant: 'secondary' },
      ],
    });
    if (!destination) return;
    await deliverFiles({
      destination,
      title: t('exporting.workbook.preparing'),
      mimeType: WORKBOOK_MIME_TYPE,
      saveFailureKey: 'exporting.workbook.saveFailed',
      writeFiles: async (control, onFileWritten) => onFileWritten(await createWorkbookFile(services, scope, control)),
    });
  };

  return (
    <NavigationCard
      icon="table-chart"
      label={t('exporting.workbook.title')}
      caption={t('exporting.workbook.caption')}
      onPress={() => runSingleFlight(deliverWorkbook)}
    />
  );
};
