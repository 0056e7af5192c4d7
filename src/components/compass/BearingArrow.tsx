import type { FC } from 'react';
import Animated from 'react-native-reanimated';
import { Icon } from '@/components/shared/Icon';
import { useBearingRotation } from '@/hooks/compass/useBearingRotation';
import { useCompassTracking } from '@/hooks/compass/useCompass';
import { sizes } from '@/theme/dimensions';

interface BearingArrowProps {
  /** Clockwise from true north. */
  bearingDeg: number;
  color: string;
  size?: number;
}

/** Points at `bearingDeg` as the phone turns. Without a compass, north is at the top of the screen. */
export const BearingArrow: FC<BearingArrowProps> = ({ bearingDeg, color, size = sizes.icon }) => {
  const rotationStyle = useBearingRotation(bearingDeg, 'true');
  useCompassTracking();
  return (
    <Animated.View testID="bearing-arrow" style={[{ width: size, height: size }, rotationStyle]}>
      <Icon name="navigation" size={size} color={color} />
    </Animated.View>
  );
};
