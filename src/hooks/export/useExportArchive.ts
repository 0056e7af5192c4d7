import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { createExportArchive } from '@/services/export/createExportArchive';
import { markExported } from '@/services/export/exportMarks';
import type { DeliveryDestination, ExportScope, PhotoEntry } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import { groupByKey } from '@/utils/groupByKey';
import { useFileDelivery } from './useFileDelivery';

const MAX_LISTED_POINT_COUNT = 3;

/** A photo without a point is named by its date. */
const formatPointList = (photos: Photo[]): string => {
  const names = [...new Set(photos.map(({ pointName, localDate }) => pointName ?? localDate))];
  return names.slice(0, MAX_LISTED_POINT_COUNT).join(', ') + (names.length > MAX_LISTED_POINT_COUNT ? '…' : '');
};

/** Returns the action that builds the archive, delivers it, and marks its content only once it is known to be sent. */
export const useExportArchive = (scope: ExportScope): ((destination: DeliveryDestination) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice, requestConfirmation, runWithSpinner, showToast } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const deliverFiles = useFileDelivery();

  const describeProblems = (entries: PhotoEntry[]): string[] => {
    const photoProblems = entries.flatMap(({ photo, problems }) => problems.map(({ reason }) => ({ photo, reason })));
    return [...groupByKey(photoProblems, ({ reason }) => reason)].map(
      ([reason, group]) =>
        `• ${t(`exporting.problemReasons.${reason}`)} (${formatPointList(group.map(({ photo }) => photo))})`,
    );
  };

  const confirmProblems = (entries: PhotoEntry[]): Promise<boolean> =>
    requestConfirmation({
      title: t('exporting.problemsTitle', { count: entries.length }),
      message: `${describeProblems(entries).join('\n')}\n\n${t('exporting.problemsMessage')}`,
      confirmLabel: t('exporting.exportRest'),
    });

  const confirmSent = (): Promise<boolean | null> =>
    requestChoice({
      title: t('exporting.sentTitle'),
      message: t('exporting.sentMessage'),
      choices: [{ label: t('exporting.sent'), value: true, variant: 'primary' }],
      cancelLabel: t('exporting.notSent'),
    });

  const exportArchive = async (destination: DeliveryDestination): Promise<void> => {
    const movesFiles = destination === 'directory';
    const delivery = await deliverFiles({
      destination,
      title: t(movesFiles ? 'exporting.saving' : 'exporting.preparing'),
      mimeType: 'application/zip',
      saveFailureKey: 'exporting.saveFailed',
      writeFiles: (control, onFileWritten) =>
        createExportArchive(services, { scope, movesFiles, onFileWritten, confirmProblems }, control),
    });
    if (!delivery || delivery.outcome === 'dismissed') return;
    if (delivery.outcome === 'unknown' && !(await confirmSent())) return;

    const markedCount = await runWithSpinner(t('exporting.marking'), () => markExported(services, delivery.result));
    if (delivery.outcome === 'saved') return;
    showToast({
      message: markedCount === 0 ? t('exporting.pointsMarked') : t('exporting.marked', { count: markedCount }),
    });
  };

  return (destination) => runSingleFlight(() => exportArchive(destination));
};
