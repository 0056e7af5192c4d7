import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { useEffect, useEffectEvent, type FC } from 'react';
import { Platform } from 'react-native';
import type { MapViewProps, OnlineBase } from '@/types/mapView.types';
import { GoogleTileMap } from './GoogleTileMap';

const hasGoogleMapsKey = (): boolean => {
  const flagsByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsKey as Record<string, boolean> | undefined;
  return flagsByPlatform?.[Platform.OS] === true;
};

/**
 * Mounts Google Maps only with a key, since Android crashes without one, and only with a network. Android reports
 * loaded tiles once for each mount, so mounting again is also what detects that they are back.
 */
export const GoogleMapGate: FC<MapViewProps<OnlineBase>> = (props) => {
  // Undefined until the first network state arrives.
  const { isInternetReachable } = useNetworkState();
  const canLoadTiles = hasGoogleMapsKey() && isInternetReachable;
  const reportTileError = useEffectEvent(props.onTileError);

  useEffect(() => {
    if (canLoadTiles === false) reportTileError();
  }, [canLoadTiles]);

  return canLoadTiles ? <GoogleTileMap {...props} /> : null;
};
