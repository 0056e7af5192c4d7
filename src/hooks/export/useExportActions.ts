import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createExportArchive } from '@/services/export/createExportArchive';
import { markExported } from '@/services/export/exportMarks';
import type { DeliveryDestination, ExportRequest } from '@/types/export.types';
import { useFileDelivery } from './useFileDelivery';

interface ExportActions {
  shareExport: () => void;
  saveExport: () => void;
}

/** Each action builds the archive, delivers it, and only then marks its photos as exported. */
export const useExportActions = (request: ExportRequest): ExportActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, showToast } = useFeedback();
  const deliverFiles = useFileDelivery();

  const deliverArchive = async (destination: DeliveryDestination): Promise<void> => {
    const delivery = await deliverFiles({
      destination,
      title: t('exporting.preparing'),
      mimeType: 'application/zip',
      saveFailureKey: 'exporting.saveFailed',
      writeFiles: async (control, onFileWritten) => {
        const { path, marks } = await createExportArchive(services, request, control);
        await onFileWritten(path);
        return marks;
      },
    });
    if (delivery?.outcome !== 'shared' && delivery?.outcome !== 'saved') return;
    markExported(services, delivery.result);
    if (delivery.outcome === 'shared')
      showToast({ message: t('exporting.marked', { count: delivery.result.photoIds.length }) });
  };

  return {
    shareExport: () => runAction(() => deliverArchive('shareSheet')),
    saveExport: () => runAction(() => deliverArchive('directory')),
  };
};
