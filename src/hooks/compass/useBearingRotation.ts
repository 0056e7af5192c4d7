import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { computeShortestRotation } from '@/services/compass/orientationMath';
import type { AzimuthReference } from '@/types/geo.types';

const ROTATION_TIMING = { duration: 150, easing: Easing.linear };

/**
 * Returns a style that points the top of a view at `bearingDeg`, without a React render for each sample.
 * While there is no heading, north is at the top of the screen.
 */
export const useBearingRotation = (
  bearingDeg: number,
  reference: AzimuthReference,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> => {
  const { azimuthTracker } = useServices();
  const isVisible = useIsScreenVisible();
  // Neither angle wraps: 359° is followed by 361°, so that the view turns through north by the short way.
  const animatedHeadingDeg = useSharedValue(0);
  const targetHeadingDeg = useRef(0);

  useEffect(() => {
    if (!isVisible) return;
    const updateHeading = (isAnimated: boolean): void => {
      const headingDeg = Math.round(azimuthTracker.readHeading(reference)?.azimuthDeg ?? 0);
      const rotationDeg = computeShortestRotation(targetHeadingDeg.current, headingDeg);
      if (rotationDeg === 0) return;
      targetHeadingDeg.current += rotationDeg;
      const targetDeg = targetHeadingDeg.current;
      animatedHeadingDeg.set(isAnimated ? withTiming(targetDeg, ROTATION_TIMING) : targetDeg);
    };
    updateHeading(false);
    return azimuthTracker.subscribe(() => updateHeading(true));
  }, [azimuthTracker, animatedHeadingDeg, isVisible, reference]);

  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ rotate: `${bearingDeg - animatedHeadingDeg.get()}deg` }],
  }));
};
