import type { MercatorPosition } from '@/types/geo.types';
import type { MapRegion } from '@/types/mapView.types';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, roundZoom } from './mapRegion';
import { projectToMercator, unprojectFromMercator, wrapLongitude } from './mercator';

/** MapLibre's zoom is for 512 dp tiles, so it is one less than a region's at the same scale. */
const ZOOM_OFFSET = 1;

export const MAPLIBRE_ZOOM_RANGE = { minZoom: MIN_MAP_ZOOM - ZOOM_OFFSET, maxZoom: MAX_MAP_ZOOM - ZOOM_OFFSET };

type LngLat = [lon: number, lat: number];

interface MapLibreCamera {
  center: LngLat;
  zoom: number;
}

export const toLngLat = (position: MercatorPosition): LngLat => {
  const { lat, lon } = unprojectFromMercator(position);
  return [lon, lat];
};

export const fromLngLat = ([lon, lat]: LngLat): MercatorPosition => projectToMercator({ lat, lon: wrapLongitude(lon) });

export const toMapLibreCamera = (region: MapRegion): MapLibreCamera => ({
  center: toLngLat(region),
  zoom: region.zoom - ZOOM_OFFSET,
});

export const fromMapLibreCamera = ({ center, zoom }: MapLibreCamera): MapRegion => ({
  ...fromLngLat(center),
  zoom: roundZoom(zoom + ZOOM_OFFSET),
});
