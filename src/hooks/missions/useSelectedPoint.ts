import { useEffect } from 'react';
import { setPointId } from '@/store/captureSlice';
import { useGetSelectedPointQuery } from '@/store/missionEndpoints';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { MissionPoint } from '@/types/mission.types';

/**
 * Returns the point of the next photo: null if there is none, and undefined while it loads.
 * It clears a selection whose point has been deleted.
 */
export const useSelectedPoint = (): MissionPoint | null | undefined => {
  const dispatch = useAppDispatch();
  const selection = useAppSelector((state) => state.capture.selection);
  const { currentData: point } = useGetSelectedPointQuery(selection);
  const isDeleted = selection.pointId !== null && point === null;

  useEffect(() => {
    if (isDeleted) dispatch(setPointId(null));
  }, [dispatch, isDeleted]);

  return point;
};
