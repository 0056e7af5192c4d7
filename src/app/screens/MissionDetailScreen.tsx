import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionActions } from '@/components/missions/checklist/MissionActions';
import { MissionPointList } from '@/components/missions/checklist/MissionPointList';
import { LocationBanner } from '@/components/position/LocationBanner';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import type { MissionStackParamList } from '@/types/navigation.types';

export const MissionDetailScreen: FC<NativeStackScreenProps<MissionStackParamList, 'MissionDetail'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const locationProblem = usePositionTracking();
  const query = useGetMissionSummaryQuery(route.params.missionId);
  const openMissionList = (): void => navigation.popTo('MissionList');
  return (
    <Screen
      header={
        <ScreenHeader title={query.data?.name ?? ''} onBack={openMissionList}>
          {query.data && <MissionActions mission={query.data} onDeleted={openMissionList} />}
        </ScreenHeader>
      }
    >
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <QueryView query={query}>
        {(mission) =>
          mission ? (
            <MissionPointList key={mission.id} mission={mission} />
          ) : (
            <MessageView icon="flag" title={t('missions.notFoundTitle')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
