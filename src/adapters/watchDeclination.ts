import * as Location from 'expo-location';
import type { CompassListener } from '@/types/compass.types';

// Only this exact value means unknown. Android also sends valid negative headings.
const UNKNOWN_TRUE_HEADING = -1;
const RETRY_INTERVAL_MS = 2000;
// Android computes the declination once for each watch, from a last known position that can be far away.
const REFRESH_INTERVAL_MS = 60_000;

/** Reports the magnetic declination. The system's heading follows the top edge, so nothing else of it is used. */
export const watchDeclination = (onDeclination: CompassListener['onDeclination']): (() => void) => {
  let isStopped = false;
  let subscription: Location.LocationSubscription | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  const handleHeading = ({ trueHeading, magHeading }: Location.LocationHeadingObject): void => {
    if (trueHeading !== UNKNOWN_TRUE_HEADING) onDeclination(trueHeading - magHeading);
  };

  const startWatch = async (): Promise<Location.LocationSubscription | null> => {
    // Without the permission, Android starts a watch that stays silent after a grant and rejects its own removal.
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted ? Location.watchHeadingAsync(handleHeading) : null;
  };

  const restartWatch = async (): Promise<void> => {
    subscription?.remove();
    subscription = await startWatch().catch(() => null);
    if (isStopped) return subscription?.remove();
    restartTimer = setTimeout(() => void restartWatch(), subscription ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS);
  };
  void restartWatch();

  return () => {
    isStopped = true;
    clearTimeout(restartTimer);
    subscription?.remove();
  };
};
