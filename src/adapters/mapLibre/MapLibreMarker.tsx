import { Marker, type MarkerEvent } from '@maplibre/maplibre-react-native';
import type { FC } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import type { MarkerProps } from '@/types/mapView.types';
import { fromLngLat, toLngLat } from '@/utils/mapLibreCamera';

const PRESS_ACTIONS = [{ name: 'activate' }];

export const MapLibreMarker: FC<MarkerProps> = (props) => {
  const { label, view, zIndex, rotationDeg = 0, isSelected, onPress } = props;

  // The event bubbles to the map's own handler, as a marker without `onPress` requires.
  const handlePress = (event: NativeSyntheticEvent<MarkerEvent>): void => {
    if (!onPress) return;
    event.stopPropagation();
    onPress(fromLngLat(event.nativeEvent.lngLat));
  };

  return (
    <Marker lngLat={toLngLat(props)} style={{ zIndex }} onPress={handlePress}>
      <View
        collapsable={false}
        accessible={label !== undefined}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        aria-hidden={label === undefined}
        aria-selected={isSelected}
        accessibilityActions={onPress && PRESS_ACTIONS}
        onAccessibilityAction={() => onPress?.()}
      >
        <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>{view}</View>
      </View>
    </Marker>
  );
};
