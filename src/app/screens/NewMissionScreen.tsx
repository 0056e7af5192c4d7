import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportResult } from '@/components/routeImport/ImportResult';
import { NewMissionForm } from '@/components/routeImport/NewMissionForm';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/usePosition';
import type { RootScreenProps } from '@/types/navigation.types';
import type { ImportedRoute } from '@/types/routeImport.types';

export const NewMissionScreen: FC<RootScreenProps<'NewMission'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const [completedImport, setCompletedImport] = useState<{ missionId: string; route: ImportedRoute } | null>(null);
  usePositionTracking();

  const openMission = (missionId: string): void =>
    navigation.popTo('Tabs', {
      screen: 'Missions',
      params: { screen: 'MissionDetail', params: { missionId }, initial: false },
    });

  const handleCreated = (missionId: string, route: ImportedRoute | null): void =>
    route ? setCompletedImport({ missionId, route }) : openMission(missionId);

  return (
    <Screen tone="light" header={<ScreenHeader title={t('routeImport.title')} onBack={() => navigation.goBack()} />}>
      {completedImport ? (
        <ImportResult route={completedImport.route} onOpenMission={() => openMission(completedImport.missionId)} />
      ) : (
        <NewMissionForm onCreated={handleCreated} />
      )}
    </Screen>
  );
};
