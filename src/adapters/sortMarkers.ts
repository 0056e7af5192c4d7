import type { MapMarker } from '@/types/mapView.types';

/** A native map removes and adds again each child that React moves, so the order must not depend on the counts. */
export const sortMarkers = (markers: MapMarker[]): MapMarker[] => [...markers].sort((a, b) => (a.id < b.id ? -1 : 1));
