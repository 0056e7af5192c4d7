import type { LocationAdapter } from '@/types/position.types';
import { getSimulatorState, subscribeToSimulator } from '../simulator/simulatorState';
import { createPreviewPermission } from './createPreviewPermission';

const FIX_INTERVAL_MS = 1000;

export const previewLocation: LocationAdapter = {
  permission: createPreviewPermission('location'),
  watchPosition: ({ onFix, onAvailabilityChange }) => {
    const emitFix = (): void => {
      const { lat, lon, altitude, accuracyM, isLocationEnabled, isLocationPrecise } = getSimulatorState();
      onAvailabilityChange({ isEnabled: isLocationEnabled, isPrecise: isLocationPrecise });
      if (isLocationEnabled && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM > 0) {
        onFix({ lat, lon, altitude: Number.isNaN(altitude) ? null : altitude, accuracyM, isMocked: false });
      }
    };
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToSimulator(emitFix);
    emitFix();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
