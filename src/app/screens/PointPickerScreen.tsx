import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMissionsView } from '@/components/missions/NoMissionsView';
import { PointOptionList } from '@/components/points/PointOptionList';
import { SelectedPointCard } from '@/components/points/SelectedPointCard';
import { Button } from '@/components/shared/Button';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { usePhotoMove } from '@/hooks/missions/usePhotoMove';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { findCaptureMissionId, findPhotoMissionId } from '@/services/capture/findMissionId';
import { useListMissionSummariesQuery } from '@/store/missionEndpoints';
import { useAppSelector } from '@/store/storeHooks';
import type { RootScreenProps } from '@/types/navigation.types';

/** Selects Capture's point or, with `photoIds`, moves those photos. */
export const PointPickerScreen: FC<RootScreenProps<'PointPicker'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const photoIds = route.params?.photoIds;
  const query = useListMissionSummariesQuery();
  const services = useServices();
  const { runAction } = useFeedback();
  const { selectPoint } = useCaptureActions();
  const movePhotos = usePhotoMove();
  const selection = useAppSelector((state) => state.capture.selection);
  const [initialMissionId] = useState(
    () => findPhotoMissionId(services, photoIds?.[0]) ?? findCaptureMissionId(services, selection),
  );
  usePositionTracking();

  const pickPoint = (pointId: string | null): void =>
    runAction(() => {
      if (photoIds) return movePhotos(photoIds, pointId);
      selectPoint(pointId);
      navigation.goBack();
    });

  const title = photoIds ? t('missions.moveTitle', { count: photoIds.length }) : t('missions.choosePoint');
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(missions) => {
          const initialMission = missions.find(({ id }) => id === initialMissionId) ?? missions[0];
          if (!initialMission) return <NoMissionsView />;
          return (
            <PointOptionList missions={missions} initialMission={initialMission} onPick={pickPoint}>
              {photoIds ? (
                <Button
                  variant="secondary"
                  icon="link-off"
                  label={t('missions.unlink')}
                  onPress={() => pickPoint(null)}
                />
              ) : (
                <SelectedPointCard onClear={() => pickPoint(null)} onReported={() => navigation.goBack()} />
              )}
            </PointOptionList>
          );
        }}
      </QueryView>
    </Screen>
  );
};
