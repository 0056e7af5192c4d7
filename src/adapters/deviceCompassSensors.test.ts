import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { simulateCompassSample } from '@dev/simulator/simulateCompassSample';
import { createAzimuthTracker } from '@/services/compass/createAzimuthTracker';
import { deviceCompassSensors } from './deviceCompassSensors';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn(), watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({ Accelerometer: {}, Magnetometer: {} }));

const createEventSource = () => {
  const listeners = new Set();
  return {
    listeners,
    addListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
};

let headingSource;

const countListeners = () => Accelerometer.listeners.size + Magnetometer.listeners.size + headingSource.listeners.size;

const startTracker = async () => {
  const tracker = createAzimuthTracker(deviceCompassSensors);
  const stopTracking = tracker.startTracking();
  await jest.advanceTimersByTimeAsync(0);
  return { tracker, stopTracking };
};

/** An upright phone whose camera faces magnetic east, in the platform's own signs. */
const emitEastwardPose = () => {
  Accelerometer.emitEvent({ x: 0, y: Platform.select({ android: 1, ios: -1 }), z: 0 });
  Magnetometer.emitEvent({ x: -20, y: -40, z: 0 });
};

beforeEach(() => {
  jest.useFakeTimers();
  headingSource = createEventSource();
  for (const sensor of [Accelerometer, Magnetometer]) {
    Object.assign(sensor, createEventSource(), { isAvailableAsync: async () => true, setUpdateInterval: jest.fn() });
  }
  Location.getForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  Location.watchHeadingAsync.mockReset().mockImplementation(async (listener) => headingSource.addListener(listener));
});

afterEach(() => jest.useRealTimers());

describe('azimuth', () => {
  it('reads 90° from the vectors of an upright phone facing east', async () => {
    const { tracker } = await startTracker();

    emitEastwardPose();

    expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(90);
  });

  it('is the direction of the camera at any pitch, roll and field inclination', async () => {
    const poses = fc.record({
      magneticAzimuthDeg: fc.integer({ min: 0, max: 359 }),
      pitchDeg: fc.integer({ min: -75, max: 81 }),
      rollDeg: fc.oneof(fc.constantFrom(0, 90, -90, 180), fc.integer({ min: -180, max: 180 })),
      inclinationDeg: fc.integer({ min: -85, max: 85 }),
      fieldMicroteslas: fc.integer({ min: 22, max: 67 }),
    });

    await fc.assert(
      fc.asyncProperty(poses, async (pose) => {
        const { tracker, stopTracking } = await startTracker();
        const { magneticField, acceleration } = simulateCompassSample(pose);
        const { x, y, z } = acceleration;

        Accelerometer.emitEvent(Platform.select({ android: acceleration, ios: { x: -x, y: -y, z: -z } }));
        Magnetometer.emitEvent(magneticField);

        expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(pose.magneticAzimuthDeg);
        stopTracking();
      }),
    );
  });

  it('waits for the first accelerometer event', async () => {
    const { tracker } = await startTracker();

    Magnetometer.emitEvent({ x: -20, y: -40, z: 0 });

    expect(tracker.getStatus()).toBe('waiting');
  });

  it.each(Object.entries({ Accelerometer, Magnetometer }))('is unavailable without the %s', async (_name, sensor) => {
    sensor.isAvailableAsync = async () => false;

    const { tracker } = await startTracker();

    expect(tracker.getStatus()).toBe('unavailable');
  });
});

describe('declination', () => {
  it.each([
    ['an easterly declination', { trueHeading: 32, magHeading: 30 }, { azimuthDeg: 92, azimuthRef: 'true' }],
    ['headings across north', { trueHeading: 1, magHeading: 359 }, { azimuthDeg: 92, azimuthRef: 'true' }],
    ['a negative trueHeading', { trueHeading: -9, magHeading: 5 }, { azimuthDeg: 76, azimuthRef: 'true' }],
    ['an unknown trueHeading', { trueHeading: -1, magHeading: 30 }, { azimuthDeg: 90, azimuthRef: 'magnetic' }],
  ])('handles %s', async (_name, heading, expectedAzimuth) => {
    const { tracker } = await startTracker();

    headingSource.emitEvent(heading);
    emitEastwardPose();

    expect(tracker.readAzimuth('true')).toEqual(expectedAzimuth);
  });

  it('starts the heading watch only once location is granted', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await startTracker();
    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(2000);

    expect(headingSource.listeners.size).toBe(1);
  });

  it('retries a rejected heading watch', async () => {
    Location.watchHeadingAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
    await startTracker();

    await jest.advanceTimersByTimeAsync(2000);

    expect(headingSource.listeners.size).toBe(1);
  });

  it('replaces the heading watch each minute', async () => {
    await startTracker();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(2);
  });
});

describe('stopping', () => {
  it('removes every listener and timer', async () => {
    const { stopTracking } = await startTracker();

    stopTracking();

    expect([countListeners(), jest.getTimerCount()]).toEqual([0, 0]);
  });

  it('adds no listener if it precedes the availability result', async () => {
    createAzimuthTracker(deviceCompassSensors).startTracking()();

    await jest.advanceTimersByTimeAsync(0);

    expect(countListeners()).toBe(0);
  });

  it('removes a heading watch that starts afterwards', async () => {
    Location.getForegroundPermissionsAsync.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 100, { granted: true })),
    );
    const { stopTracking } = await startTracker();

    stopTracking();
    await jest.advanceTimersByTimeAsync(100);

    expect(countListeners()).toBe(0);
  });
});
