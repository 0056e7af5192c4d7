import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBearingRotation } from '@/hooks/compass/useBearingRotation';
import { useHeadingSelector } from '@/hooks/compass/useCompass';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { useAppSettings } from '@/store/storeHooks';
import { opacities } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { DialReadout } from './DialReadout';
import { DialScale } from './DialScale';

const POINTER_SIZE = 22;
const READOUT_SIZE_RATIO = 0.17;

/** The largest dial that fits. The scale turns under a fixed pointer. */
export const CompassDial: FC = () => {
  const { azimuthRef } = useAppSettings();
  const [bounds, handleLayout] = useLayoutSize();
  const rotationStyle = useBearingRotation(0, azimuthRef);
  const hasHeading = useHeadingSelector(() => true);
  const diameter = Math.min(bounds.width, bounds.height - POINTER_SIZE);

  return (
    <View testID="compass-dial-bounds" style={styles.bounds} onLayout={handleLayout}>
      {diameter > 0 && (
        <>
          <View style={styles.pointer} />
          <View style={[styles.dial, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}>
            <Animated.View
              aria-hidden
              testID="compass-dial-scale"
              style={[StyleSheet.absoluteFill, !hasHeading && styles.inactive, rotationStyle]}
            >
              <DialScale />
            </Animated.View>
            <DialReadout fontSize={READOUT_SIZE_RATIO * diameter} />
          </View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pointer: {
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE / 2,
    borderRightWidth: POINTER_SIZE / 2,
    borderColor: 'transparent',
    borderTopColor: palette.orange,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.cardFill,
  },
  inactive: { opacity: opacities.disabled },
});
