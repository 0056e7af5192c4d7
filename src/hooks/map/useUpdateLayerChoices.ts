import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { writeLayerChoices, type LayerChoices } from '@/services/map/layerChoices';
import { mapApi } from '@/store/mapEndpoints';
import { useAppDispatch } from '@/store/storeHooks';

export type UpdateLayerChoices = (changes: Partial<LayerChoices>) => void;

/** Returns the function that applies changes to `choices` at once, and stores them. */
export const useUpdateLayerChoices = (choices: LayerChoices): UpdateLayerChoices => {
  const { preferences } = useServices();
  const { runAction } = useFeedback();
  const dispatch = useAppDispatch();

  return (changes) => {
    const nextChoices = { ...choices, ...changes };
    dispatch(mapApi.util.upsertQueryEntries([{ endpointName: 'getLayerChoices', arg: undefined, value: nextChoices }]));
    runAction(() => writeLayerChoices(preferences, nextChoices));
  };
};
