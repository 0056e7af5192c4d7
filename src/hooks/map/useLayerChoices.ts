import { useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { writeLayerChoices, type LayerChoices } from '@/services/map/layerChoices';
import { mapApi } from '@/store/mapEndpoints';
import { useAppDispatch } from '@/store/storeHooks';
import type { Mission } from '@/types/mission.types';

export type UpdateLayerChoices = (changes: Partial<LayerChoices>) => void;

interface LayerChoicesState {
  choices: LayerChoices;
  /** The missions that the map can be limited to. */
  missions: Mission[];
  /** Applies the changes at once, and stores them. */
  updateChoices: UpdateLayerChoices;
}

/** Ignores a remembered mission that has since been deleted or archived, but not one chosen while archived. */
export const useLayerChoices = (storedChoices: LayerChoices, allMissions: Mission[]): LayerChoicesState => {
  const { preferences } = useServices();
  const { runAction } = useFeedback();
  const dispatch = useAppDispatch();
  const [archivedMissionId, setArchivedMissionId] = useState<string>();
  const missions = allMissions.filter(({ id, isArchived }) => !isArchived || id === archivedMissionId);
  const choices = {
    ...storedChoices,
    missionId: missions.find(({ id }) => id === storedChoices.missionId)?.id ?? null,
  };

  const updateChoices: UpdateLayerChoices = (changes) => {
    const value = { ...choices, ...changes };
    setArchivedMissionId(allMissions.find(({ id, isArchived }) => isArchived && id === value.missionId)?.id);
    dispatch(mapApi.util.upsertQueryEntries([{ endpointName: 'getLayerChoices', arg: undefined, value }]));
    runAction(() => writeLayerChoices(preferences, value));
  };

  return { choices, missions, updateChoices };
};
