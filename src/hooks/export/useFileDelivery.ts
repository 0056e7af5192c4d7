import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { saveFilesToDirectory } from '@/services/sharing/saveFilesToDirectory';
import { getFileName } from '@/services/storage/getFileName';
import type { DeliveryDestination, FileProducer } from '@/types/export.types';
import type { SharedFile, ShareOutcome } from '@/types/storage.types';

interface DeliveryRequest<Result> extends FileProducer<Result> {
  destination: DeliveryDestination;
  /** Of the progress dialog. */
  title: string;
  mimeType: string;
}

/** Resolves to null if the user picks no directory. Call it inside `runAction`. */
type DeliverFiles = <Result>(
  request: DeliveryRequest<Result>,
) => Promise<{ outcome: ShareOutcome | 'saved'; result: Result } | null>;

/** Returns the function that writes files behind a progress dialog, and shares them or saves them in a directory. */
export const useFileDelivery = (): DeliverFiles => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress, showToast } = useFeedback();

  const shareFiles: DeliverFiles = async ({ title, mimeType, writeFiles }) => {
    const files: SharedFile[] = [];
    const addFile = (path: string): Promise<void> => {
      files.push({ uri: services.fileStorage.getUri(path), fileName: getFileName(path) });
      return Promise.resolve();
    };
    const result = await runWithProgress(title, (control) => writeFiles(control, addFile));
    return { outcome: await services.shareFiles({ files, mimeType }), result };
  };

  const saveFiles: DeliverFiles = async (request) => {
    const directory = await services.externalStorage.pickDirectory();
    if (!directory) return null;
    const { fileNames, result } = await runWithProgress(request.title, (control) =>
      saveFilesToDirectory(services, directory, request, control),
    );
    const [fileName] = fileNames;
    showToast({ message: t('exporting.saved', { count: fileNames.length, fileName, directoryName: directory.name }) });
    return { outcome: 'saved', result };
  };

  return (request) => (request.destination === 'shareSheet' ? shareFiles(request) : saveFiles(request));
};
