import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import type { MapPoint } from '@/services/map/searchMapPoints';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import type { TabParamList } from '@/types/navigation.types';

interface MapRequestHandlers {
  showPoint: (point: MapPoint) => void;
  showMission: (missionId: string) => void;
}

/** Handles the route's `pointId` or `missionId` once the map is measured, then clears it. */
export const useMapRequest = (isMeasured: boolean, { showPoint, showMission }: MapRequestHandlers): void => {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const { pointId, missionId } = useRoute<RouteProp<TabParamList, 'Map'>>().params ?? {};
  const { currentData: point } = useGetMissionPointQuery(pointId ?? skipToken);

  const handleRequest = useEffectEvent(() => {
    if (point) showPoint(point);
    else if (missionId) showMission(missionId);
    navigation.setParams({ pointId: undefined, missionId: undefined });
  });

  useEffect(() => {
    if (isMeasured && (point !== undefined || missionId !== undefined)) handleRequest();
  }, [isMeasured, point, missionId]);
};
