import { useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { writeLayerChoices, type LayerChoices } from '@/services/map/layerChoices';
import { useGetLayerChoicesQuery } from '@/store/mapEndpoints';

interface LayerChoicesQuery {
  data?: LayerChoices;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns the remembered layer choices, and the function that applies and stores new ones. */
export const useLayerChoices = (): [LayerChoicesQuery, (choices: LayerChoices) => void] => {
  const { preferences } = useServices();
  const { runAction } = useFeedback();
  const { data: storedChoices, isError, refetch } = useGetLayerChoicesQuery();
  const [editedChoices, setEditedChoices] = useState<LayerChoices>();

  const updateChoices = (choices: LayerChoices): void => {
    setEditedChoices(choices);
    runAction(() => writeLayerChoices(preferences, choices));
  };

  return [{ data: editedChoices ?? storedChoices, isError, refetch }, updateChoices];
};
