import type { PositionFix } from './geo.types';
import type { PermissionAdapter } from './permission.types';

export interface LocationAvailability {
  isEnabled: boolean;
  isPrecise: boolean;
}

export interface PositionListener {
  onFix: (fix: PositionFix) => void;
  onAvailabilityChange: (availability: LocationAvailability) => void;
}

export interface LocationAdapter {
  permission: PermissionAdapter;
  /** Requires a granted permission. Returns the function that stops the watch. */
  watchPosition: (listener: PositionListener) => () => void;
}
