import { useEffect, useEffectEvent, useRef, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type MapPressEvent, type Region } from 'react-native-maps';
import type { MapRegion, MapViewProps } from '@/types/mapView.types';
import { computeViewOffset, MAX_MAP_ZOOM, REGION_ANIMATION_MS } from '@/utils/mapRegion';
import { toCamera, toMapRegion } from './cameraConversion';
import { GoogleMarker } from './GoogleMarker';

const TILE_LOAD_TIMEOUT_MS = 10_000;
const MAP_TYPES = { streets: 'standard', satellite: 'hybrid' } as const;
const POSITION_TOLERANCE_DP = 2;
const ZOOM_TOLERANCE = 0.02;

const areRegionsEquivalent = (first: MapRegion, second: MapRegion): boolean => {
  const { x, y } = computeViewOffset(first, second);
  return Math.hypot(x, y) < POSITION_TOLERANCE_DP && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
};

/** The library has no tile error event, so a load timeout stands for one. Tiles that arrive later still count. */
export const GoogleTileMap: FC<MapViewProps> = ({
  size,
  region,
  regionSource,
  tileType,
  markers,
  renderOwnPosition,
  onRegionChange,
  onBackgroundPress,
  onTileError,
  onTileLoad,
}) => {
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState(() => toCamera(region));
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportTileError = useEffectEvent(onTileError);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportTileError(), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  // The native view ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady && regionSource !== 'tileMap') {
      mapRef.current?.animateCamera(toCamera(region), { duration: REGION_ANIMATION_MS });
    }
  }, [isReady, region, regionSource]);

  const handleLoad = (): void => {
    setIsLoaded(true);
    onTileLoad();
  };

  const handleRegionChange = (nativeRegion: Region): void => {
    // A view that is not laid out has an empty region.
    if (nativeRegion.longitudeDelta === 0) return;
    // The event also follows a camera command, whose region the app already has.
    const nextRegion = toMapRegion(nativeRegion, size.width);
    if (!areRegionsEquivalent(region, nextRegion)) onRegionChange(nextRegion, 'tileMap');
  };

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    if (nativeEvent.action !== 'marker-press') onBackgroundPress();
  };

  // showsUserLocation stays off, because it hands each fix to Google's SDK.
  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType={MAP_TYPES[tileType]}
      initialCamera={initialCamera}
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleLoad}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {renderOwnPosition(GoogleMarker)}
      {markers.map((marker) => (
        <GoogleMarker key={`${marker.id}:${marker.label}:${marker.isSelected}`} {...marker} />
      ))}
    </NativeMapView>
  );
};
