import { useEffect, useEffectEvent, useRef, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type MapPressEvent, type Region } from 'react-native-maps';
import type { MapViewProps, OnlineBase } from '@/types/mapView.types';
import { areRegionsEquivalent, MAX_MAP_ZOOM, REGION_ANIMATION_MS } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { sortMarkers } from '../sortMarkers';
import { toCamera, toMapRegion } from './cameraConversion';
import { GoogleMarker } from './GoogleMarker';
import { GoogleShapeLayer } from './GoogleShapeLayer';

const TILE_LOAD_TIMEOUT_MS = 10_000;
const MAP_TYPES = { streets: 'standard', satellite: 'hybrid' } as const;
const COMPONENTS = { Marker: GoogleMarker, ShapeLayer: GoogleShapeLayer };

/** The library has no tile error event, so a load timeout stands for one. Tiles that arrive later still count. */
export const GoogleTileMap: FC<MapViewProps<OnlineBase>> = ({
  size,
  region,
  regionSource,
  base,
  markers,
  shapeLayers,
  renderOverlay,
  onRegionChange,
  onPress,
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
    if (isReady && regionSource !== 'online') {
      mapRef.current?.animateCamera(toCamera(region), { duration: REGION_ANIMATION_MS });
    }
  }, [isReady, region, regionSource]);

  const handleLoad = (): void => {
    setIsLoaded(true);
    onTileLoad?.();
  };

  const handleRegionChange = (nativeRegion: Region): void => {
    // A view that is not laid out has an empty region.
    if (nativeRegion.longitudeDelta === 0) return;
    // The event also follows a camera command, whose region the app already has.
    const nextRegion = toMapRegion(nativeRegion, size.width);
    if (!areRegionsEquivalent(region, nextRegion)) onRegionChange(nextRegion, 'online');
  };

  const handlePress = ({ nativeEvent: { coordinate } }: MapPressEvent): void =>
    onPress(projectToMercator({ lat: coordinate.latitude, lon: coordinate.longitude }));

  // showsUserLocation stays off, because it hands each fix to Google's SDK.
  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType={MAP_TYPES[base.tileType]}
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
      {shapeLayers.map((layer) => (
        <GoogleShapeLayer key={layer.id} {...layer} />
      ))}
      {sortMarkers(markers).map((marker) => (
        <GoogleMarker key={marker.viewKey} {...marker} />
      ))}
      {renderOverlay(COMPONENTS)}
    </NativeMapView>
  );
};
