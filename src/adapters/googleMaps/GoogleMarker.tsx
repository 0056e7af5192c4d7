import { useState, type FC } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MarkerProps } from '@/types/mapView.types';
import { toLatLng } from './cameraConversion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** The SDK rasterizes a tracked view every 40 ms, so tracking stops after layout. Remount it to change `view`. */
export const GoogleMarker: FC<MarkerProps> = ({
  mercatorX,
  mercatorY,
  label,
  view,
  zIndex,
  rotationDeg = 0,
  onPress,
}) => {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={toLatLng({ mercatorX, mercatorY })}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      zIndex={zIndex}
      rotation={rotationDeg}
      tracksViewChanges={!isLaidOut}
      // Otherwise the event bubbles to the map's own handler, with the marker's coordinate.
      stopPropagation={onPress !== undefined}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} onLayout={() => requestAnimationFrame(() => setIsLaidOut(true))}>
        {view}
      </View>
    </Marker>
  );
};
