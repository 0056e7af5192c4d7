import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFileDelivery } from '@/hooks/export/useFileDelivery';
import { countExportPhotos } from '@/services/export/exportQueries';
import { createReport } from '@/services/report/createReport';
import { assertReportPhotoCount } from '@/services/report/reportLimits';
import type { ExportSource } from '@/types/export.types';

/** Returns the action that asks for a destination, then builds the report and delivers it there. */
export const useCreateReport = (source: ExportSource): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice, runAction } = useFeedback();
  const deliverFiles = useFileDelivery();

  const deliverReport = async (): Promise<void> => {
    assertReportPhotoCount(countExportPhotos(services.database, source));
    const destination = await requestChoice({
      title: t('report.title'),
      message: t('report.description'),
      choices: [
        { label: t('report.share'), value: 'shareSheet', variant: 'primary' },
        { label: t('report.save'), value: 'directory', variant: 'secondary' },
      ],
    });
    if (!destination) return;
    await deliverFiles({
      destination,
      title: t('report.preparing'),
      mimeType: 'application/pdf',
      saveFailureKey: 'report.saveFailed',
      writeFiles: async (control, onFileWritten) => onFileWritten((await createReport(services, source, control)).path),
    });
  };

  return () => runAction(deliverReport);
};
