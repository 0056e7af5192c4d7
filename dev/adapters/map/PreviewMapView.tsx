import { useEffect, type FC } from 'react';
import type { MapViewProps } from '@/types/mapView.types';
import { PreviewOfflineMap } from './PreviewOfflineMap';

/** The preview has no online tiles, so the Map tab shows a map file or the grid. */
export const PreviewMapView: FC<MapViewProps> = ({ base, ...props }) => {
  const { onTileError } = props;
  useEffect(() => {
    if (base.type === 'online') onTileError();
  }, [base.type, onTileError]);

  return base.type === 'offline' && <PreviewOfflineMap {...props} base={base} />;
};
