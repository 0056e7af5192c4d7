import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportResult } from '@/components/routeImport/ImportResult';
import { NewMissionForm } from '@/components/routeImport/NewMissionForm';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useOpenMission } from '@/hooks/routeImport/useOpenMission';
import type { RootScreenProps } from '@/types/navigation.types';
import type { ImportedRoute } from '@/types/routeImport.types';

interface CreatedMission {
  missionId: string;
  route: ImportedRoute | null;
}

export const NewMissionScreen: FC<RootScreenProps<'NewMission'>> = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const [createdMission, setCreatedMission] = useState<CreatedMission | null>(null);
  const openMission = useOpenMission();
  usePositionTracking();

  // Without a file there is no result to show. The form must unmount first, since it intercepts navigation.
  useEffect(() => {
    if (createdMission?.route === null) openMission(createdMission.missionId);
  }, [createdMission, openMission]);

  return (
    <Screen tone="light" header={<ScreenHeader title={t('routeImport.title')} onBack={() => navigation.goBack()} />}>
      {!createdMission && (
        <NewMissionForm
          fileListId={params?.fileListId}
          onCreated={(missionId, route) => setCreatedMission({ missionId, route })}
        />
      )}
      {createdMission?.route && (
        <ImportResult route={createdMission.route} onOpenMission={() => openMission(createdMission.missionId)} />
      )}
    </Screen>
  );
};
