import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createExportArchive } from '@/services/export/createExportArchive';
import { clearExportMarks, markPhotosExported } from '@/services/export/exportMarks';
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
    const { path, fileName, photos } = await runWithProgress(t('exporting.preparing'), (control) =>
      createExportArchive(services, request, control),
    );
    const files = [{ uri: services.fileStorage.getUri(path), fileName }];
    await services.shareFiles({ files, mimeType: 'application/zip' });

    // The share sheet does not report a dismissal, so the user can undo the marks.
    const markedPhotos = markPhotosExported(services, photos);
    if (markedPhotos.length === 0) return;
    showToast({
      message: t('exporting.marked', { count: markedPhotos.length }),
      action: { label: t('common.undo'), onPress: () => clearExportMarks(services, markedPhotos) },
    });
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
      markPhotosExported(services, archive.photos);
      return savedName;
    });
    showToast({ message: t('exporting.saved', { fileName, directoryName: directory.name }) });
  };

  return { shareExport: () => runAction(shareArchive), saveExport: () => runAction(saveToDirectory) };
};
