import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { MapRegion } from '@/types/mapView.types';

/** The grid map's region in the current frame, for the views that follow it on the UI thread. */
export const LiveRegionContext = createContext<SharedValue<MapRegion> | null>(null);
