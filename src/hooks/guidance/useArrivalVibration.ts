import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { classifyGuidance, isBeyondDepartureRadius } from '@/services/guidance/guidanceRules';

/** Vibrates once on arrival, and again only after the user has walked away. */
export const useArrivalVibration = (distanceM: number | undefined, accuracyM: number | undefined): void => {
  const hasVibrated = useRef(false);

  useEffect(() => {
    if (distanceM === undefined || accuracyM === undefined) return;
    if (isBeyondDepartureRadius(distanceM, accuracyM)) hasVibrated.current = false;
    if (hasVibrated.current || classifyGuidance(distanceM, accuracyM) !== 'arrived') return;
    hasVibrated.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
  }, [distanceM, accuracyM]);
};
