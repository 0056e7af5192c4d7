import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { addMissionLayers, MAX_VERTEX_COUNT, type NewMissionLayer } from '@/services/missionLayers/editMissionLayers';
import { readShapeLayers } from '@/services/routeImport/readShapeLayers';
import { getMainFileName } from '@/services/routeImport/sourceLayer';
import { LayerSelectionDialog } from './LayerSelectionDialog';

interface AddLayersButtonProps {
  missionId: string;
}

/** Picks a file and adds its layers, after a choice if it has several. */
export const AddLayersButton: FC<AddLayersButtonProps> = ({ missionId }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress, showNotice, showToast } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const [offer, setOffer] = useState<{ sourceFile: string; layers: NewMissionLayer[] } | null>(null);

  const addLayers = async (sourceFile: string, layers: NewMissionLayer[]): Promise<void> => {
    const { duplicateCount } = await runWithProgress(t('missionLayers.adding'), (control) =>
      addMissionLayers(services, missionId, sourceFile, layers, control),
    );
    setOffer(null);
    if (duplicateCount > 0) showToast({ message: t('missionLayers.alreadyAdded', { count: duplicateCount }) });
  };

  const pickLayers = async (): Promise<void> => {
    const files = await services.pickFiles();
    if (files.length === 0) return;
    const sourceFile = getMainFileName(files);
    const layers = await runWithProgress(t('routeImport.reading'), (control) =>
      readShapeLayers(services, files, { ...control, maxVertexCount: MAX_VERTEX_COUNT }),
    );
    if (layers.length > 1) setOffer({ sourceFile, layers });
    else if (layers.length === 1) await addLayers(sourceFile, layers);
    else await showNotice({ title: t('missionLayers.noShapesTitle'), message: t('missionLayers.noShapesMessage') });
  };

  return (
    <>
      <Button icon="file-open" label={t('missionLayers.add')} onPress={() => runSingleFlight(pickLayers)} />
      {offer && (
        <LayerSelectionDialog
          layers={offer.layers}
          onConfirm={(layers) => runSingleFlight(() => addLayers(offer.sourceFile, layers))}
          onClose={() => setOffer(null)}
        />
      )}
    </>
  );
};
