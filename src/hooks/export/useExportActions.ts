import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createExportArchive } from '@/services/export/createExportArchive';
import { markExported } from '@/services/export/exportMarks';
import { saveExportFile } from '@/services/export/saveExportFile';
import type { ExportRequest } from '@/types/export.types';

// The native copy that follows reports no progress.
const ARCHIVE_PROGRESS_FRACTION = 0.7;

interface ExportActions {
  shareExport: () => void;
  saveExport: () => void;
}

/** Each action builds the archive, delivers it, and only then marks its photos as exported. */
export const useExportActions = (request: ExportRequest): ExportActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithProgress, showToast } = useFeedback();

  const shareArchive = async (): Promise<void> => {
    const { path, fileName, marks } = await runWithProgress(t('exporting.preparing'), (control) =>
      createExportArchive(services, request, control),
    );
    const files = [{ uri: services.fileStorage.getUri(path), fileName }];
    const outcome = await services.shareFiles({ files, mimeType: 'application/zip' });
    if (outcome !== 'shared') return;
    markExported(services, marks);
    showToast({ message: t('exporting.marked', { count: marks.photoIds.length }) });
  };

  const saveToDirectory = async (): Promise<void> => {
    const directory = await services.externalStorage.pickDirectory();
    if (!directory) return;
    const fileName = await runWithProgress(t('exporting.saving'), async ({ signal, onProgress }) => {
      const archive = await createExportArchive(services, request, {
        signal,
        onProgress: (fraction) => onProgress(fraction * ARCHIVE_PROGRESS_FRACTION),
      });
      const savedName = await saveExportFile(services, archive, directory, signal);
      markExported(services, archive.marks);
      return savedName;
    });
    showToast({ message: t('exporting.saved', { fileName, directoryName: directory.name }) });
  };

  return { shareExport: () => runAction(shareArchive), saveExport: () => runAction(saveToDirectory) };
};
