import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { OVERSCAN_DP } from '@/services/map/mapFraming';
import type { MapContentProps, MapRegion } from '@/types/mapView.types';
import { computeViewOffset, panRegion, REGION_ANIMATION_MS, zoomRegion } from '@/utils/mapRegion';

/** A late frame can be timestamped before the animation starts. Its negative `progress` must not be extrapolated. */
const easeOutQuadratic = (progress: number): number => {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 2;
};

const TIMING = { duration: REGION_ANIMATION_MS, easing: easeOutQuadratic };
/** A quadratic ease-out that covers velocity × this duration starts at that velocity. */
const FLING_DURATION_SEC = REGION_ANIMATION_MS / 1000 / 2;
// A gesture reports its region after this much movement, before it reaches the edge of the loaded content.
const REPORT_DISTANCE_DP = OVERSCAN_DP * 0.75;
const REPORT_ZOOM_DELTA = 0.5;

interface GridGestures {
  gesture: ComposedGesture;
  /** The region on the screen in the current frame. */
  liveRegion: SharedValue<MapRegion>;
  /** True from the first movement of a pan to the end of its fling. */
  isPanning: SharedValue<boolean>;
}

/** Pans and zooms the grid map on the UI thread, and animates it to a region that was set elsewhere. */
export const useGridGestures = ({ size, region, regionSource, onRegionChange }: MapContentProps): GridGestures => {
  const liveRegion = useSharedValue(region);
  const reportedRegion = useSharedValue(region);
  const isPanning = useSharedValue(false);

  useEffect(() => {
    if (regionSource === 'gridMap') return;
    const startRegion = liveRegion.get();
    const nearestCenter = panRegion(startRegion, computeViewOffset(startRegion, region));
    liveRegion.set(withTiming({ ...nearestCenter, zoom: region.zoom }, TIMING));
    reportedRegion.set(region);
  }, [liveRegion, reportedRegion, region, regionSource]);

  const reportRegion = (nextRegion: MapRegion): void => {
    'worklet';
    reportedRegion.set(nextRegion);
    scheduleOnRN(onRegionChange, nextRegion, 'gridMap');
  };

  const trackGesture = (nextRegion: MapRegion): void => {
    'worklet';
    liveRegion.set(nextRegion);
    const { x, y } = computeViewOffset(nextRegion, reportedRegion.get());
    const zoomDelta = Math.abs(nextRegion.zoom - reportedRegion.get().zoom);
    if (Math.hypot(x, y) > REPORT_DISTANCE_DP || zoomDelta > REPORT_ZOOM_DELTA) reportRegion(nextRegion);
  };

  const panGesture = Gesture.Pan()
    .withTestId('mapPan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      trackGesture(panRegion(liveRegion.get(), { x: -changeX, y: -changeY }));
      isPanning.set(true);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const flingOffset = { x: -velocityX * FLING_DURATION_SEC, y: -velocityY * FLING_DURATION_SEC };
      const endRegion = panRegion(liveRegion.get(), flingOffset);
      liveRegion.set(withTiming(endRegion, TIMING, () => isPanning.set(false)));
      reportRegion(endRegion);
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId('mapPinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      trackGesture(zoomRegion(liveRegion.get(), Math.log2(scaleChange), focus));
    })
    .onEnd(() => {
      // The simultaneous pan may have ended first and started a fling.
      cancelAnimation(liveRegion);
      reportRegion(liveRegion.get());
    });

  return { gesture: Gesture.Simultaneous(panGesture, pinchGesture), liveRegion, isPanning };
};
