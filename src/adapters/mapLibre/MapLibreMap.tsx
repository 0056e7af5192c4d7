import { Camera, LogManager, Map as NativeMap, type CameraRef, type ViewState } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps, OfflineBase } from '@/types/mapView.types';
import { fromLngLat, fromMapLibreCamera, MAPLIBRE_ZOOM_RANGE, toMapLibreCamera } from '@/utils/mapLibreCamera';
import { areRegionsEquivalent, REGION_ANIMATION_MS } from '@/utils/mapRegion';
import { sortMarkers } from '../sortMarkers';
import { MapLibreMarker } from './MapLibreMarker';
import { MapLibreShapeLayer } from './MapLibreShapeLayer';

const COMPONENTS = { Marker: MapLibreMarker, ShapeLayer: MapLibreShapeLayer };
/** A source that fails to load is only logged. `onDidFailLoadingMap` covers the style alone. */
const SOURCE_FAILURE_MESSAGE = 'Failed to load source';

export const MapLibreMap: FC<MapViewProps<OfflineBase>> = (props) => {
  const { base, region, regionSource, markers, shapeLayers, renderOverlay, onRegionChange, onPress, onTileError } =
    props;
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(() => toMapLibreCamera(region));
  // Until its first style has loaded, the native view has no camera, and reports a default region.
  const [isReady, setIsReady] = useState(false);
  const reportTileError = useEffectEvent(onTileError);

  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const isSourceFailure = message.includes(SOURCE_FAILURE_MESSAGE);
      if (isSourceFailure) reportTileError();
      return isSourceFailure;
    });
    return () => LogManager.onLog(() => false);
  }, []);

  useEffect(() => {
    if (isReady && regionSource !== 'offline') {
      cameraRef.current?.easeTo({ ...toMapLibreCamera(region), duration: REGION_ANIMATION_MS });
    }
  }, [isReady, region, regionSource]);

  const handleRegionChange = (viewState: ViewState): void => {
    const nextRegion = fromMapLibreCamera(viewState);
    if (isReady && !areRegionsEquivalent(region, nextRegion)) onRegionChange(nextRegion, 'offline');
  };

  return (
    <NativeMap
      mapStyle={base.styleJson}
      // A surface view would not be drawn over the Google map that loads behind it.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      style={StyleSheet.absoluteFill}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onDidFailLoadingMap={() => onTileError()}
      onRegionDidChange={({ nativeEvent }) => handleRegionChange(nativeEvent)}
      onPress={({ nativeEvent }) => onPress(fromLngLat(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} {...MAPLIBRE_ZOOM_RANGE} />
      {shapeLayers.map((layer) => (
        <MapLibreShapeLayer key={layer.id} {...layer} />
      ))}
      {sortMarkers(markers).map((marker) => (
        <MapLibreMarker key={marker.viewKey} {...marker} />
      ))}
      {renderOverlay(COMPONENTS)}
    </NativeMap>
  );
};
