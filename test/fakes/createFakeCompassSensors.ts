import { SETTLING_SAMPLE_COUNT, simulateCompassSample } from '@dev/simulator/simulateCompassSample';

const SAMPLE_INTERVAL_MS = 50;

/** Each watch receives `declinationDeg`, then periodic samples of `pose`. A null value is not emitted. */
export const createFakeCompassSensors = () => {
  const emitSample = (listener) => sensors.pose && listener.onSample(simulateCompassSample(sensors.pose));
  const sensors = {
    isAvailable: true,
    declinationDeg: 2,
    pose: null,
    listeners: new Set(),
    watchSamples: (listener) => {
      sensors.listeners.add(listener);
      if (!sensors.isAvailable) listener.onUnavailable();
      if (sensors.declinationDeg !== null) listener.onDeclination(sensors.declinationDeg);
      emitSample(listener);
      const timer = setInterval(() => emitSample(listener), SAMPLE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        sensors.listeners.delete(listener);
      };
    },
    /** `pose` is the parameter of `simulateCompassSample`. By default the low-pass filter settles at once. */
    emitPose: (pose, sampleCount = SETTLING_SAMPLE_COUNT) => {
      sensors.pose = pose;
      for (let index = 0; index < sampleCount; index += 1) sensors.listeners.forEach(emitSample);
    },
  };
  return sensors;
};
