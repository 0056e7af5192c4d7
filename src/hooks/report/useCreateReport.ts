import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFileDelivery } from '@/hooks/export/useFileDelivery';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { createReport } from '@/services/report/createReport';
import type { DeliveryDestination, ExportScope } from '@/types/export.types';
import type { ReportFormat } from '@/types/report.types';

/** Returns the action that asks for a format and a destination, then builds the report and delivers it there. */
export const useCreateReport = (scope: ExportScope): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const deliverFiles = useFileDelivery();

  const deliverReport = async (destination: DeliveryDestination, format: ReportFormat): Promise<void> => {
    await deliverFiles({
      destination,
      title: t('report.preparing'),
      mimeType: format === 'pointArchive' ? 'application/zip' : 'application/pdf',
      saveFailureKey: 'report.saveFailed',
      writeFiles: (control, onFileWritten) => createReport(services, { scope, format, onFileWritten }, control),
    });
  };

  const requestPointFiles = async (): Promise<void> => {
    const destination = await requestChoice({
      title: t('report.perPoint'),
      message: t('report.perPointDescription'),
      choices: [
        { label: t('report.shareArchive'), value: 'shareSheet', variant: 'primary' },
        { label: t('report.saveFiles'), value: 'directory', variant: 'secondary' },
      ],
    });
    // A share sheet cannot take hundreds of files.
    if (destination) await deliverReport(destination, destination === 'shareSheet' ? 'pointArchive' : 'pointFiles');
  };

  const requestReport = async (): Promise<void> => {
    const choice = await requestChoice({
      title: t('report.title'),
      message: t('report.description'),
      choices: [
        { label: t('report.share'), value: 'shareSheet', variant: 'primary' },
        { label: t('report.save'), value: 'directory', variant: 'secondary' },
        { label: t('report.perPoint'), value: 'perPoint', variant: 'secondary' },
      ],
    });
    if (choice === 'perPoint') await requestPointFiles();
    else if (choice) await deliverReport(choice, 'volumes');
  };

  return () => runSingleFlight(requestReport);
};
