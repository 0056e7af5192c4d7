import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PointActions } from '@/components/missions/point/PointActions';
import { PointRecord } from '@/components/missions/point/PointRecord';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const PointDetailScreen: FC<RootScreenProps<'PointDetail'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetMissionPointQuery(route.params.pointId);
  usePositionTracking();
  return (
    <Screen tone="light" header={<ScreenHeader title={query.data?.name ?? ''} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(point) =>
          point ? (
            <>
              <PointRecord point={point} />
              <PointActions point={point} />
            </>
          ) : (
            <MessageView icon="wrong-location" title={t('missions.pointNotFoundTitle')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
