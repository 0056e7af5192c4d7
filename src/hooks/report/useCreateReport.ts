import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { countExportPhotos } from '@/services/export/exportQueries';
import { saveExportFile } from '@/services/export/saveExportFile';
import { createReport } from '@/services/report/createReport';
import { assertReportPhotoCount } from '@/services/report/reportLimits';
import type { ExportSource } from '@/types/export.types';

/** Returns the action that asks for a destination, then builds the report and delivers it there. */
export const useCreateReport = (source: ExportSource): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice, runAction, runWithProgress, showToast } = useFeedback();

  const shareReport = async (): Promise<void> => {
    const report = await runWithProgress(t('report.preparing'), (control) => createReport(services, source, control));
    const files = [{ uri: services.fileStorage.getUri(report.path), fileName: report.fileName }];
    await services.shareFiles({ files, mimeType: 'application/pdf' });
  };

  const saveToDirectory = async (): Promise<void> => {
    const directory = await services.externalStorage.pickDirectory();
    if (!directory) return;
    const fileName = await runWithProgress(t('report.preparing'), async (control) =>
      saveExportFile(services, await createReport(services, source, control), directory, control.signal),
    );
    showToast({ message: t('exporting.saved', { fileName, directoryName: directory.name }) });
  };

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
    if (destination === 'shareSheet') await shareReport();
    if (destination === 'directory') await saveToDirectory();
  };

  return () => runAction(deliverReport);
};
