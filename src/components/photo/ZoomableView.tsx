import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/shared/IconButton';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';

const MAX_SCALE = 8;
const BUTTON_SCALE_FACTOR = 2;

/** Pinch and pan, with zoom buttons for gloves. */
export const ZoomableView: FC<PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const updateTransform = (scaleFactor: number, deltaX: number, deltaY: number): void => {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const appliedFactor = scale / previous.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x * appliedFactor + deltaX, -maxX, maxX),
      y: clamp(previous.y * appliedFactor + deltaY, -maxY, maxY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => updateTransform(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange((event) => updateTransform(1, event.changeX, event.changeY)),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <OverlayColumn side="right">
        <IconButton
          variant="overlay"
          icon="zoom-in"
          isRepeatable
          label={t('common.zoomIn')}
          onPress={() => updateTransform(BUTTON_SCALE_FACTOR, 0, 0)}
        />
        <IconButton
          variant="overlay"
          icon="zoom-out"
          isRepeatable
          label={t('common.zoomOut')}
          onPress={() => updateTransform(1 / BUTTON_SCALE_FACTOR, 0, 0)}
        />
      </OverlayColumn>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
