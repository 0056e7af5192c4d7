// SKELETON
import type { FC } from 'react';
import type { MapViewProps } from '@/types/mapView.types';

export const PreviewMapView: FC<MapViewProps> = () => null;
