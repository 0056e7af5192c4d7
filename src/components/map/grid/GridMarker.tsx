import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable } from '@/components/shared/Touchable';
import { useGridTranslation } from '@/hooks/map/useGridTranslation';
import { sizes } from '@/theme/dimensions';
import type { MarkerProps } from '@/types/mapView.types';

export const GridMarker: FC<MarkerProps> = ({ mercatorX, mercatorY, label, view, isSelected, onPress }) => {
  const translation = useGridTranslation({ mercatorX, mercatorY }, 'both');
  return (
    <Animated.View style={[styles.marker, !onPress && styles.inert, translation]}>
      {onPress ? (
        <Touchable label={label} aria-selected={isSelected} onPress={onPress}>
          {view}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label}>
          {view}
        </View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: '50%', left: '50%', margin: -sizes.touchTarget / 2 },
  inert: { pointerEvents: 'none' },
});
