import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionCardList } from '@/components/missions/MissionCardList';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useListArchivedMissionsQuery } from '@/store/missionEndpoints';
import type { MissionStackParamList } from '@/types/navigation.types';

export const ArchivedMissionsScreen: FC<NativeStackScreenProps<MissionStackParamList, 'ArchivedMissions'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const query = useListArchivedMissionsQuery(useIsFocused() ? undefined : skipToken);
  return (
    <Screen header={<ScreenHeader title={t('missions.archivedMissions')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(missions) =>
          missions.length > 0 ? (
            <MissionCardList missions={missions} />
          ) : (
            <MessageView icon="archive" title={t('missions.noArchivedMissions')} message={t('missions.archiveHint')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
