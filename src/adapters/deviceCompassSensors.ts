import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { CompassListener, CompassSensors, Vector3 } from '@/types/compass.types';
import { watchDeclination } from './watchDeclination';

const SAMPLE_INTERVAL_MS = 50;

const hasRequiredSensors = async (): Promise<boolean> =>
  (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync();

const watchVectors = (onSample: CompassListener['onSample']): (() => void) => {
  // At rest, Android's acceleration points away from the ground and iOS's towards it.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let acceleration: Vector3 | null = null;

  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      acceleration = { x: sign * x, y: sign * y, z: sign * z };
    }),
    Magnetometer.addListener(({ x, y, z }) => {
      if (acceleration) onSample({ magneticField: { x, y, z }, acceleration });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const deviceCompassSensors: CompassSensors = {
  watchSamples: ({ onSample, onDeclination, onUnavailable }) => {
    let isStopped = false;
    let stopFunctions: (() => void)[] = [];

    void hasRequiredSensors().then((isAvailable) => {
      if (isStopped) return;
      if (isAvailable) stopFunctions = [watchVectors(onSample), watchDeclination(onDeclination)];
      else onUnavailable();
    });

    return () => {
      isStopped = true;
      stopFunctions.forEach((stopWatch) => stopWatch());
    };
  },
};
