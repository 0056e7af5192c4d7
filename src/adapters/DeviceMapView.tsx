/* eslint-disable @typescript-eslint/no-require-imports -- The map libraries must not load at start-up. */
import { createElement, type FC } from 'react';
import type { MapViewProps } from '@/types/mapView.types';

type GoogleModule = typeof import('./googleMaps/GoogleMapGate');
type MapLibreModule = typeof import('./mapLibre/MapLibreMap');

/** Google Maps draws an online base, and MapLibre an offline one. */
export const DeviceMapView: FC<MapViewProps> = ({ base, ...props }) =>
  base.type === 'online'
    ? createElement((require('./googleMaps/GoogleMapGate') as GoogleModule).GoogleMapGate, { ...props, base })
    : createElement((require('./mapLibre/MapLibreMap') as MapLibreModule).MapLibreMap, { ...props, base });
