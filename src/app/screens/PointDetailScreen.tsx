import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PointActions } from '@/components/pointDetail/PointActions';
import { PointBanners } from '@/components/pointDetail/PointBanners';
import { PointMenu } from '@/components/pointDetail/PointMenu';
import { PointSections } from '@/components/pointDetail/PointSections';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetPointDetailQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const PointDetailScreen: FC<RootScreenProps<'PointDetail'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetPointDetailQuery(route.params.pointId);
  usePositionTracking();

  const header = (
    <ScreenHeader
      title={query.data?.point.name ?? ''}
      subtitle={query.data?.mission.name}
      onBack={() => navigation.goBack()}
    >
      {query.data && <PointMenu detail={query.data} />}
    </ScreenHeader>
  );
  return (
    <Screen tone="light" header={header}>
      <QueryView query={query}>
        {(detail) =>
          detail ? (
            <>
              <PointBanners detail={detail} />
              <PointSections detail={detail} />
              <PointActions pointId={detail.point.id} />
            </>
          ) : (
            <MessageView icon="wrong-location" title={t('missions.pointNotFoundTitle')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
