import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { GuidanceActions } from '@/components/guidance/GuidanceActions';
import { GuidancePanel } from '@/components/guidance/GuidancePanel';
import { LocationBanner } from '@/components/position/LocationBanner';
import { Banner } from '@/components/shared/Banner';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { getPointCaption, getPointInstruction } from '@/services/missions/pointColumns';
import { useGetMissionPointQuery, useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const GuidanceScreen: FC<RootScreenProps<'Guidance'>> = ({ navigation, route }) => {
  const query = useGetMissionPointQuery(route.params.pointId);
  const { data: mission } = useGetMissionSummaryQuery(query.data?.missionId ?? skipToken);
  const caption = mission && query.data && getPointCaption(mission, query.data);
  const instruction = mission && query.data && getPointInstruction(mission, query.data);
  const locationProblem = usePositionTracking();

  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data?.name ?? ''}
          subtitle={caption ?? undefined}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {locationProblem && <LocationBanner problem={locationProblem} />}
      {instruction && <Banner icon="info" message={instruction} />}
      <QueryView query={query}>
        {(point) =>
          point ? (
            <>
              <GuidancePanel target={point} />
              <GuidanceActions pointId={point.id} target={point} />
            </>
          ) : (
            <NotFoundView recordType="point" />
          )
        }
      </QueryView>
    </Screen>
  );
};
