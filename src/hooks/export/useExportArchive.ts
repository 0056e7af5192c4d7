import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { createExportArchive } from '@/services/export/createExportArchive';
import { markExported } from '@/services/export/exportMarks';
import type { DeliveryDestination, ExportScope, PhotoEntry } from '@/types/export.types';
import { describePhoto } from '@/utils/photoLabels';
import { useFileDelivery } from './useFileDelivery';

const MAX_LISTED_PROBLEM_COUNT = 3;

/** Returns the action that builds the archive, delivers it, and marks its content only once it is known to be sent. */
export const useExportArchive = (scope: ExportScope): ((destination: DeliveryDestination) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestChoice, requestConfirmation, showToast } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const deliverFiles = useFileDelivery();

  const describeProblems = ({ photo, problems }: PhotoEntry): string =>
    [describePhoto(photo), ...problems.map(({ reason }) => t(`exporting.problemReasons.${reason}`))].join('\n');

  const confirmProblems = (entries: PhotoEntry[]): Promise<boolean> =>
    requestConfirmation({
      title: t('exporting.problemsTitle', { count: entries.length }),
      message: [
        ...entries.slice(0, MAX_LISTED_PROBLEM_COUNT).map(describeProblems),
        t('exporting.problemsMessage'),
      ].join('\n\n'),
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

    const markedCount = await markExported(services, delivery.result);
    if (delivery.outcome === 'saved') return;
    showToast({
      message: markedCount === 0 ? t('exporting.pointsMarked') : t('exporting.marked', { count: markedCount }),
    });
  };

  return (destination) => runSingleFlight(() => exportArchive(destination));
};
