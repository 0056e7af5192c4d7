import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { findCaptureMissionId } from '@/services/capture/findMissionId';
import { updateMission } from '@/services/missions/editMission';
import type { RootState } from '@/store/createAppStore';
import type { Mission } from '@/types/mission.types';

interface MissionArchiving {
  /** Deselects Capture's point if it is in the mission, which throws during a survey. Offers Undo. */
  archiveMission: () => void;
  unarchiveMission: () => void;
}

/** Call the actions inside `runAction`. */
export const useMissionArchiving = ({ id, name }: Mission): MissionArchiving => {
  const { t } = useTranslation();
  const services = useServices();
  const store = useStore<RootState>();
  const { showToast } = useFeedback();
  const { selectPoint } = useCaptureActions();

  const unarchiveMission = (): void => updateMission(services, id, { isArchived: false });

  const archiveMission = (): void => {
    if (findCaptureMissionId(services, store.getState().capture.selection) === id) selectPoint(null);
    updateMission(services, id, { isArchived: true });
    showToast({
      message: t('missions.archived', { name }),
      action: { label: t('common.undo'), onPress: unarchiveMission },
    });
  };

  return { archiveMission, unarchiveMission };
};
