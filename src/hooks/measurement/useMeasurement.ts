import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePositionTracking, type LocationProblem } from '@/hooks/position/usePosition';
import { startMeasurement, type MeasurementState } from '@/services/positionAveraging/startMeasurement';
import type { MeasuredPosition } from '@/types/survey.types';

export interface Measurement extends MeasurementState {
  locationProblem: LocationProblem | null;
}

/** Averages the fixes that arrive after the caller has mounted. It vibrates when the measurement ends by itself. */
export const useMeasurement = (onComplete?: (position: MeasuredPosition) => void): Measurement => {
  const { positionTracker } = useServices();
  const [state, setState] = useState<MeasurementState>({ position: null, isComplete: false });
  useKeepAwake();

  const handleChange = useEffectEvent((newState: MeasurementState) => {
    setState(newState);
    if (!newState.isComplete || !newState.position) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onComplete?.(newState.position);
  });
  // This effect precedes the one that starts the receiver, so that the first fix counts.
  useEffect(() => startMeasurement(positionTracker, (newState) => handleChange(newState)), [positionTracker]);

  return { ...state, locationProblem: usePositionTracking() };
};
