import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { importMapFile } from '@/services/mapFiles/importMapFile';
import type { MapFile } from '@/types/mapFile.types';

/** Returns the action that picks a map file and imports it behind a progress dialog. */
export const useImportMapFile = (onImport: (mapFile: MapFile) => void): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress } = useFeedback();
  const { runSingleFlight } = useSingleFlight();

  return () =>
    runSingleFlight(async () => {
      const file = await services.mapFileAccess.pickFile();
      if (!file) return;
      onImport(await runWithProgress(t('mapFiles.importing'), (control) => importMapFile(services, file, control)));
    });
};
