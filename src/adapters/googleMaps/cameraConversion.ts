import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapRegion } from '@/types/mapView.types';
import { computeZoomForSpan, roundZoom } from '@/utils/mapRegion';
import { MERCATOR_WORLD_SIZE, projectToMercator, unprojectFromMercator, wrapLongitude } from '@/utils/mercator';

export const toLatLng = (position: MercatorPosition): LatLng => {
  const { lat, lon } = unprojectFromMercator(position);
  return { latitude: lat, longitude: lon };
};

export const toCamera = (region: MapRegion): Camera => ({
  center: toLatLng(region),
  zoom: region.zoom,
  heading: 0,
  pitch: 0,
});

/** Across the antimeridian, Android sends a negative `longitudeDelta`, and iOS can send a `longitude` above 180. */
export const toMapRegion = (
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  widthDp: number,
): MapRegion => {
  // `latitude` is the mean of the two edges, which differs from the centre of the projected view.
  const lon = wrapLongitude(longitude);
  const north = projectToMercator({ lat: latitude + latitudeDelta / 2, lon });
  const south = projectToMercator({ lat: latitude - latitudeDelta / 2, lon });
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = computeZoomForSpan((spanDeg / 360) * MERCATOR_WORLD_SIZE, widthDp);
  return {
    mercatorX: north.mercatorX,
    mercatorY: (north.mercatorY + south.mercatorY) / 2,
    zoom: roundZoom(zoom),
  };
};
