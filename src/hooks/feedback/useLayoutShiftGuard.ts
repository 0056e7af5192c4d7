import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { sizes, spacing } from '@/theme/dimensions';
import { guardArea, type ScreenArea } from '@/utils/tapGuard';

// A camera or a map anchors a column of up to three buttons to its bottom edge.
const ANCHORED_CONTROLS_HEIGHT = 3 * (sizes.touchTarget + spacing.sm);

/**
 * Returns the ref for a full-width row that takes its height from the content above it. When the row mounts or
 * unmounts, taps are briefly rejected on it and on the controls that it displaces.
 */
export const useLayoutShiftGuard = (): RefObject<View | null> => {
  const rowRef = useRef<View>(null);

  useLayoutEffect(() => {
    let shiftedArea: ScreenArea | undefined;
    rowRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      shiftedArea = {
        left: pageX,
        top: pageY - ANCHORED_CONTROLS_HEIGHT,
        right: pageX + width,
        bottom: pageY + height,
      };
      guardArea(shiftedArea);
    });
    return () => {
      if (shiftedArea) guardArea(shiftedArea);
    };
  }, []);

  return rowRef;
};
