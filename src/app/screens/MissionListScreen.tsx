import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/shared/CardList';
import { MissionCard } from '@/components/missions/list/MissionCard';
import { NewMissionButton } from '@/components/missions/list/NewMissionButton';
import { NoMissionsView } from '@/components/missions/list/NoMissionsView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useListMissionSummariesQuery } from '@/store/missionEndpoints';
import type { MissionStackParamList } from '@/types/navigation.types';

export const MissionListScreen: FC<NativeStackScreenProps<MissionStackParamList, 'MissionList'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useListMissionSummariesQuery();
  return (
    <Screen header={<ScreenHeader title={t('tabs.Missions')} />}>
      <QueryView query={query}>
        {(missions) =>
          missions.length === 0 ? (
            <NoMissionsView />
          ) : (
            <CardList
              items={missions}
              getKey={({ id }) => id}
              header={<NewMissionButton />}
              renderCard={(mission) => (
                <MissionCard
                  mission={mission}
                  onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};
