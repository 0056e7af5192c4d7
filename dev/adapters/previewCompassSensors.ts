import type { CompassSensors } from '@/types/compass.types';
import { SETTLING_SAMPLE_COUNT, simulateCompassSample } from '../simulator/simulateCompassSample';
import { getSimulatorState, subscribeToSimulator } from '../simulator/simulatorState';

const SAMPLE_INTERVAL_MS = 100;
const DECLINATION_DEG = 2;
const UNCALIBRATED_POSE = { magneticAzimuthDeg: 0, fieldMicroteslas: 0 };

/** The panel's azimuth is from true north. An empty field simulates an uncalibrated sensor. */
export const previewCompassSensors: CompassSensors = {
  watchSamples: ({ onSample, onDeclination, onUnavailable }) => {
    const emitSamples = (sampleCount: number): void => {
      const { azimuthDeg, hasCompass } = getSimulatorState();
      if (!hasCompass) return onUnavailable();
      const sample = simulateCompassSample(
        Number.isNaN(azimuthDeg) ? UNCALIBRATED_POSE : { magneticAzimuthDeg: azimuthDeg - DECLINATION_DEG },
      );
      for (let index = 0; index < sampleCount; index += 1) onSample(sample);
    };

    onDeclination(DECLINATION_DEG);
    emitSamples(1);
    const timer = setInterval(() => emitSamples(1), SAMPLE_INTERVAL_MS);
    const unsubscribe = subscribeToSimulator(() => emitSamples(SETTLING_SAMPLE_COUNT));
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
