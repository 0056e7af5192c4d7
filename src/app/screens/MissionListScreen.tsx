import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionCardList } from '@/components/missions/MissionCardList';
import { NewMissionButton } from '@/components/missions/NewMissionButton';
import { NoMissionsView } from '@/components/missions/NoMissionsView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useCountArchivedMissionsQuery, useListMissionSummariesQuery } from '@/store/missionEndpoints';
import type { MissionStackParamList } from '@/types/navigation.types';

export const MissionListScreen: FC<NativeStackScreenProps<MissionStackParamList, 'MissionList'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const queryArgument = useIsFocused() ? undefined : skipToken;
  const query = useListMissionSummariesQuery(queryArgument);
  const { data: archivedCount = 0 } = useCountArchivedMissionsQuery(queryArgument);
  return (
    <Screen header={<ScreenHeader title={t('tabs.Missions')} />}>
      <QueryView query={query}>
        {(missions) => {
          if (missions.length + archivedCount === 0) return <NoMissionsView />;
          const archiveLink = archivedCount > 0 && (
            <NavigationCard
              icon="archive"
              label={t('missions.archivedMissions')}
              caption={t('missions.missionCount', { count: archivedCount })}
              onPress={() => navigation.navigate('ArchivedMissions')}
            />
          );
          return <MissionCardList missions={missions} header={<NewMissionButton />} footer={archiveLink} />;
        }}
      </QueryView>
    </Screen>
  );
};
