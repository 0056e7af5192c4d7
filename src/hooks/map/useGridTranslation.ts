import type { ViewStyle } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { LiveRegionContext } from '@/contexts/LiveRegionContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { MercatorPosition } from '@/types/geo.types';
import { computeViewOffset } from '@/utils/mapRegion';

/** Returns the animated style that moves a view from the centre of the grid map to a position, along `axes`. */
export const useGridTranslation = (
  { mercatorX, mercatorY }: MercatorPosition,
  axes: 'x' | 'y' | 'both',
): ReturnType<typeof useAnimatedStyle<ViewStyle>> => {
  const liveRegion = useRequiredContext(LiveRegionContext, 'LiveRegionContext');
  return useAnimatedStyle<ViewStyle>(() => {
    const { x, y } = computeViewOffset(liveRegion.get(), { mercatorX, mercatorY });
    return { transform: [{ translateX: axes === 'y' ? 0 : x }, { translateY: axes === 'x' ? 0 : y }] };
  });
};
