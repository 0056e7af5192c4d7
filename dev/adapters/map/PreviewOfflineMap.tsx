import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as GlMap, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type FC } from 'react';
import type { MapViewProps, OfflineBase } from '@/types/mapView.types';
import { fromLngLat, fromMapLibreCamera, MAPLIBRE_ZOOM_RANGE, toMapLibreCamera } from '@/utils/mapLibreCamera';
import { areRegionsEquivalent } from '@/utils/mapRegion';
import { PreviewMapContext } from './PreviewMapContext';
import { PreviewMarker } from './PreviewMarker';
import { PreviewShapeLayer } from './PreviewShapeLayer';

const COMPONENTS = { Marker: PreviewMarker, ShapeLayer: PreviewShapeLayer };

/** Draws the phone's style with maplibre-gl. */
export const PreviewOfflineMap: FC<MapViewProps<OfflineBase>> = (props) => {
  const { region, regionSource, base } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap>();
  const [loadedStyleJson, setLoadedStyleJson] = useState<string>();
  const [initialCamera] = useState(() => toMapLibreCamera(region));

  const handleMoveEnd = useEffectEvent((glMap: GlMap) => {
    const nextRegion = fromMapLibreCamera({ center: glMap.getCenter().toArray(), zoom: glMap.getZoom() });
    if (!areRegionsEquivalent(region, nextRegion)) props.onRegionChange(nextRegion, 'offline');
  });
  const handleClick = useEffectEvent(({ originalEvent, target, lngLat }: MapMouseEvent) => {
    if (originalEvent.target === target.getCanvas()) props.onPress(fromLngLat(lngLat.toArray()));
  });
  const handleError = useEffectEvent((event: { error: unknown }) => {
    if ('sourceId' in event && !('tile' in event)) props.onTileError();
    else console.error(event.error);
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const glMap = new GlMap({
      container: containerRef.current,
      ...initialCamera,
      ...MAPLIBRE_ZOOM_RANGE,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    glMap.touchZoomRotate.disableRotation();
    glMap.on('moveend', () => handleMoveEnd(glMap));
    glMap.on('click', (event) => handleClick(event));
    glMap.on('error', (event) => handleError(event));
    setMap(glMap);
    return () => glMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    map?.setStyle(JSON.parse(base.styleJson) as StyleSpecification, { diff: false });
    const subscription = map?.on('style.load', () => setLoadedStyleJson(base.styleJson));
    return () => {
      subscription?.unsubscribe();
      setLoadedStyleJson(undefined);
    };
  }, [map, base.styleJson]);

  useEffect(() => {
    if (regionSource !== 'offline') map?.jumpTo(toMapLibreCamera(region));
  }, [map, region, regionSource]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {map && (
        <PreviewMapContext value={{ map, hasStyle: loadedStyleJson === base.styleJson }}>
          {props.shapeLayers.map((layer) => (
            <PreviewShapeLayer key={layer.id} {...layer} />
          ))}
          {props.markers.map((marker) => (
            <PreviewMarker key={marker.id} {...marker} />
          ))}
          {props.renderOverlay(COMPONENTS)}
        </PreviewMapContext>
      )}
    </div>
  );
};
