import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/missions/NameDialog';
import { AddPointDialog } from '@/components/points/AddPointDialog';
import { OverflowMenu } from '@/components/shared/OverflowMenu';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDeletionConfirmation } from '@/hooks/missions/useDeletionConfirmation';
import { useMissionArchiving } from '@/hooks/missions/useMissionArchiving';
import type { PointOrder } from '@/hooks/missions/usePointOrder';
import { deleteMission } from '@/services/missions/editMission';
import { repeatMission, suggestRepeatName } from '@/services/missions/repeatMission';
import type { MenuAction } from '@/types/feedback.types';
import type { MissionSummary } from '@/types/mission.types';

interface MissionMenuProps {
  mission: MissionSummary;
  order: PointOrder;
  onOrderChange: (order: PointOrder) => void;
  onRepeated: (newMissionId: string) => void;
  /** Called once the mission has been archived or deleted. */
  onRemoved: () => void;
}

export const MissionMenu: FC<MissionMenuProps> = ({ mission, order, onOrderChange, onRepeated, onRemoved }) => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { runWithSpinner } = useFeedback();
  const confirmDeletion = useDeletionConfirmation();
  const { archiveMission, unarchiveMission } = useMissionArchiving(mission);
  const [openDialog, setOpenDialog] = useState<'addPoint' | 'repeat' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const missionId = mission.id;

  const repeatAndOpen = async (name: string): Promise<void> =>
    onRepeated(await runWithSpinner(t('missions.creating'), () => repeatMission(services, missionId, name)));

  const archiveAndClose = (): void => {
    archiveMission();
    onRemoved();
  };

  const confirmAndDelete = async (): Promise<void> => {
    if (!(await confirmDeletion({ missionId }, mission.name))) return;
    await runWithSpinner(t('missions.deleting'), () => deleteMission(services, missionId));
    onRemoved();
  };

  const otherOrder = order === 'route' ? 'nearest' : 'route';
  const actions: MenuAction[] = [
    { icon: 'sort', label: t(`missions.sortBy.${otherOrder}`), onPress: () => onOrderChange(otherOrder) },
    {
      icon: 'map',
      label: t('guidance.showOnMap'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Map', params: { missionId } }, { pop: true }),
    },
    { icon: 'add-location-alt', label: t('missions.addPoint'), onPress: () => setOpenDialog('addPoint') },
    {
      icon: 'sync',
      label: t('missionUpdate.title'),
      onPress: () => navigation.navigate('MissionUpdate', { missionId }),
    },
    {
      icon: 'tune',
      label: t('missions.settings.title'),
      onPress: () => navigation.navigate('MissionSettings', { missionId }),
    },
    { icon: 'replay', label: t('missions.repeat'), onPress: () => setOpenDialog('repeat') },
    mission.isArchived
      ? { icon: 'unarchive', label: t('missions.unarchive'), onPress: unarchiveMission }
      : { icon: 'archive', label: t('missions.archive'), onPress: archiveAndClose },
    { icon: 'delete-outline', label: t('missions.deleteMission'), isDestructive: true, onPress: confirmAndDelete },
  ];

  return (
    <>
      <OverflowMenu title={mission.name} actions={actions} />
      {openDialog === 'addPoint' && <AddPointDialog mission={mission} onClose={closeDialog} />}
      {openDialog === 'repeat' && (
        <NameDialog
          title={t('missions.repeat')}
          fieldLabel={t('missions.missionName')}
          initialName={suggestRepeatName(mission.name)}
          caption={t('missions.repeatMessage')}
          submitLabel={t('missions.createRepeat')}
          onSubmit={repeatAndOpen}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
