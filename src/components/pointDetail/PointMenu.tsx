import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/missions/NameDialog';
import { describeSurvey } from '@/components/points/pointLabels';
import { OverflowMenu } from '@/components/shared/OverflowMenu';
import { SelectModal } from '@/components/shared/SelectModal';
import { VisitDialog } from '@/components/visits/VisitDialog';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useDeletionConfirmation } from '@/hooks/missions/useDeletionConfirmation';
import { useSurveyActions } from '@/hooks/missions/useSurveyActions';
import { deletePoint, renamePoint } from '@/services/missions/editPoints';
import { isPointNameTaken } from '@/services/missions/pointQueries';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { MenuAction } from '@/types/feedback.types';
import type { PointDetail } from '@/types/pointDetail.types';

interface PointMenuProps {
  detail: PointDetail;
}

export const PointMenu: FC<PointMenuProps> = ({ detail }) => {
  const { point, mission, missionTemplate, latestVisit, currentRecords } = detail;
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { startSurveyAt } = useCaptureActions();
  const { enterValues, deleteWithUndo } = useSurveyActions();
  const confirmDeletion = useDeletionConfirmation();
  const { data: templates = [] } = useListTemplatesQuery();
  const [openDialog, setOpenDialog] = useState<'visit' | 'template' | 'rename' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const pointId = point.id;

  const confirmAndDelete = async (): Promise<void> => {
    if (!(await confirmDeletion({ pointId }, point.name))) return;
    deletePoint(services, pointId);
    navigation.goBack();
  };

  const handleTemplateSelect = (templateId: string): void => {
    closeDialog();
    const template = templates.find(({ id }) => id === templateId);
    if (template) runAction(() => enterValues(pointId, template));
  };

  // With a mission template, the screen has its own button for the values.
  const canChooseTemplate = missionTemplate === null && templates.length > 0;
  const chooseTemplateAction: MenuAction = {
    icon: 'edit',
    label: t('point.enterValues'),
    onPress: () => setOpenDialog('template'),
  };
  const photoIds = currentRecords.flatMap(({ photos }) => photos.map(({ id }) => id));
  // The point picker does not list archived missions.
  const canMovePhotos = photoIds.length > 0 && !mission.isArchived;
  const movePhotosAction: MenuAction = {
    icon: 'flag',
    label: t('point.movePhotos'),
    onPress: () => navigation.navigate('PointPicker', { photoIds }),
  };
  const deleteSurveyActions = currentRecords.map((record): MenuAction => ({
    icon: 'delete-outline',
    label:
      currentRecords.length === 1
        ? t('point.deleteSurvey')
        : t('point.deleteNamedSurvey', { name: describeSurvey(record, t) }),
    isDestructive: true,
    onPress: () => deleteWithUndo(record),
  }));
  const actions: MenuAction[] = [
    {
      icon: 'fact-check',
      label: point.visited ? t('point.editVisit') : t('point.recordVisit'),
      onPress: () => setOpenDialog('visit'),
    },
    {
      icon: 'map',
      label: t('guidance.showOnMap'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Map', params: { pointId } }, { pop: true }),
    },
    { icon: 'post-add', label: t('point.newSurvey'), onPress: () => startSurveyAt(pointId) },
    ...(canChooseTemplate ? [chooseTemplateAction] : []),
    ...(canMovePhotos ? [movePhotosAction] : []),
    { icon: 'drive-file-rename-outline', label: t('point.rename'), onPress: () => setOpenDialog('rename') },
    ...deleteSurveyActions,
    { icon: 'wrong-location', label: t('point.deletePoint'), isDestructive: true, onPress: confirmAndDelete },
  ];

  return (
    <>
      <OverflowMenu title={point.name} actions={actions} />
      {openDialog === 'visit' && <VisitDialog point={point} latestVisit={latestVisit} onClose={closeDialog} />}
      {openDialog === 'template' && (
        <SelectModal
          title={t('missions.settings.template')}
          options={templates.map(({ id, name }) => ({ value: id, name }))}
          value={null}
          onSelect={handleTemplateSelect}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'rename' && (
        <NameDialog
          title={t('point.rename')}
          fieldLabel={t('missions.pointName')}
          initialName={point.name}
          caption={t('point.renameMessage')}
          submitLabel={t('common.save')}
          isNameTaken={(name) => isPointNameTaken(services, point.missionId, name, pointId)}
          onSubmit={(name) => renamePoint(services, pointId, name)}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
