import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useExportMission } from '@/hooks/missions/useExportMission';
import { deleteMission, renameMission } from '@/services/missions/editMission';
import type { MissionSummary } from '@/types/mission.types';
import { AddPointDialog } from '../forms/AddPointDialog';
import { NameDialog } from '../forms/NameDialog';

interface MissionActionsProps {
  mission: MissionSummary;
  onDeleted: () => void;
}

/** The header's export button, and its menu to add a point, rename the mission or delete it. */
export const MissionActions: FC<MissionActionsProps> = ({ mission, onDeleted }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, requestChoice, requestConfirmation } = useFeedback();
  const exportMission = useExportMission(mission.id);
  const [openDialog, setOpenDialog] = useState<'addPoint' | 'rename' | null>(null);

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('missions.deleteTitle', { name: mission.name }),
      message: t('missions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMission(services, mission.id);
    onDeleted();
  };

  const openMenu = async (): Promise<void> => {
    const action = await requestChoice<() => unknown>({
      title: mission.name,
      message: mission.sourceFile || t('missions.withoutFile'),
      choices: [
        { label: t('missions.addPoint'), value: () => setOpenDialog('addPoint'), variant: 'secondary' },
        { label: t('missions.rename'), value: () => setOpenDialog('rename'), variant: 'secondary' },
        { label: t('missions.deleteMission'), value: confirmAndDelete, variant: 'danger' },
      ],
    });
    await action?.();
  };

  return (
    <>
      <IconButton icon="ios-share" label={t('missions.exportMission')} onPress={exportMission} />
      <IconButton icon="more-vert" label={t('missions.moreActions')} onPress={() => runAction(openMenu)} />
      {openDialog === 'addPoint' && <AddPointDialog mission={mission} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'rename' && (
        <NameDialog
          title={t('missions.renameTitle')}
          fieldLabel={t('missions.missionName')}
          initialName={mission.name}
          caption={t('missions.renameMessage')}
          submitLabel={t('common.save')}
          onSubmit={(name) => renameMission(services, mission.id, name)}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
};
