import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionUpdateForm } from '@/components/missionUpdate/MissionUpdateForm';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetMissionToUpdateQuery } from '@/store/missionUpdateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const MissionUpdateScreen: FC<RootScreenProps<'MissionUpdate'>> = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = useGetMissionToUpdateQuery(params.missionId);
  usePositionTracking();

  return (
    <Screen
      tone="light"
      header={
        <ScreenHeader
          title={t('missionUpdate.title')}
          subtitle={query.data?.mission?.name}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <QueryView query={query}>
        {({ mission, storedPoints }) =>
          mission ? (
            <MissionUpdateForm mission={mission} storedPoints={storedPoints} fileListId={params.fileListId} />
          ) : (
            <NotFoundView recordType="mission" />
          )
        }
      </QueryView>
    </Screen>
  );
};
