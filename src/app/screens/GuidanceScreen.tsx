import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceActions } from '@/components/guidance/GuidanceActions';
import { GuidancePanel } from '@/components/guidance/GuidancePanel';
import { LocationBanner } from '@/components/position/LocationBanner';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const GuidanceScreen: FC<RootScreenProps<'Guidance'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetMissionPointQuery(route.params.pointId);
  const locationProblem = usePositionTracking();

  return (
    <Screen header={<ScreenHeader title={query.data?.name ?? ''} onBack={() => navigation.goBack()} />}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <QueryView query={query}>
        {(point) =>
          point ? (
            <>
              <GuidancePanel target={point} />
              <GuidanceActions pointId={point.id} target={point} />
            </>
          ) : (
            <MessageView icon="wrong-location" title={t('missions.pointNotFoundTitle')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
