import { useEffect, type FC } from 'react';
import type { MapViewProps } from '@/types/mapView.types';

/** The preview has no tiles, so the Map tab shows the offline grid. */
export const PreviewMapView: FC<MapViewProps> = ({ onTileError }) => {
  useEffect(() => onTileError(), [onTileError]);
  return null;
};
