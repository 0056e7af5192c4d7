import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/shared/IconButton';
import { ToneContext } from '@/contexts/ToneContext';
import { palette } from '@/theme/palette';

const SWIPE_SLOP_DP = 16;
const MIN_SWIPE_DISTANCE_DP = 60;

interface PhotoPagerProps extends PropsWithChildren {
  photoIds: string[];
  /** One of `photoIds`. */
  currentPhotoId: string;
  onPhotoChange: (photoId: string) => void;
}

/** Goes to the previous or next photo with a swipe on its children, or with buttons for gloves. */
export const PhotoPager: FC<PhotoPagerProps> = ({ photoIds, currentPhotoId, onPhotoChange, children }) => {
  const { t } = useTranslation();
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const currentIndex = photoIds.indexOf(currentPhotoId);
  const previousPhotoId = photoIds[currentIndex - 1];
  const nextPhotoId = photoIds[currentIndex + 1];
  const findTargetId = (translationX: number): string | undefined => (translationX > 0 ? previousPhotoId : nextPhotoId);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP_DP, SWIPE_SLOP_DP])
    .failOffsetY([-SWIPE_SLOP_DP, SWIPE_SLOP_DP])
    .runOnJS(true)
    .withTestId('photo-swipe')
    .onUpdate(({ translationX }) => offsetX.set(findTargetId(translationX) ? translationX : 0))
    .onEnd(({ translationX }, isCompleted) => {
      const targetId = findTargetId(translationX);
      offsetX.set(withTiming(0));
      if (isCompleted && targetId && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_DP) onPhotoChange(targetId);
    });

  const buttons = [
    { photoId: previousPhotoId, icon: 'chevron-left', label: t('photo.previous'), style: styles.previous },
    { photoId: nextPhotoId, icon: 'chevron-right', label: t('photo.next'), style: styles.next },
  ] as const;

  return (
    <View style={styles.pager}>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
      <ToneContext value="dark">
        {photoIds.length > 1 &&
          buttons.map(({ photoId, style, ...buttonProps }) => (
            // The button stays at the end of the list, or one tap too many would enlarge the photo beneath it.
            <View key={buttonProps.icon} style={style}>
              <IconButton
                {...buttonProps}
                isRepeatable
                disabled={!photoId}
                onPress={() => photoId && onPhotoChange(photoId)}
              />
            </View>
          ))}
      </ToneContext>
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.deepNavy },
  // A 4:3 or 3:4 photo leaves the corners of a square empty.
  previous: { position: 'absolute', bottom: 0, left: 0 },
  next: { position: 'absolute', bottom: 0, right: 0 },
});
