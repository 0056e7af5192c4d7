import { createFakeCompassSensors } from '@test/fakes/createFakeCompassSensors';
import { createAzimuthTracker } from './createAzimuthTracker';

const startTracker = (pose, sensorValues = {}) => {
  const sensors = Object.assign(createFakeCompassSensors(), { pose }, sensorValues);
  const tracker = createAzimuthTracker(sensors);
  return { sensors, tracker, stopTracking: tracker.startTracking() };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('north reference', () => {
  it.each([
    [245, 2, 247],
    [359, 2, 1],
    [5, -14, 351],
    [357.98, 2, 0],
  ])('converts magnetic %d° with a declination of %d° to true %d°', (magneticAzimuthDeg, declinationDeg, expected) => {
    const { tracker } = startTracker({ magneticAzimuthDeg }, { declinationDeg });

    expect(tracker.readAzimuth('true')).toEqual({ azimuthDeg: expected, azimuthRef: 'true' });
  });

  it('ignores the declination for the magnetic reference', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 245 });

    expect(tracker.readAzimuth('magnetic')).toEqual({ azimuthDeg: 245, azimuthRef: 'magnetic' });
  });

  it('labels the azimuth magnetic while the declination is unknown', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 245 }, { declinationDeg: null });

    expect(tracker.readAzimuth('true')).toEqual({ azimuthDeg: 245, azimuthRef: 'magnetic' });
  });
});

describe('pose', () => {
  it('measures the top edge of a flat phone', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 120, pitchDeg: -90 });

    expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(120);
  });

  it('measures the camera for a landscape photo aimed 60° down', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 120, pitchDeg: -60, rollDeg: 90 });

    expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(120);
  });

  it.each([
    [-30, 'camera'],
    [-60, 'topEdge'],
  ])('keeps the heading of a portrait phone at a pitch of %d°, along the %s axis', (pitchDeg, axis) => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 120, pitchDeg });

    expect(tracker.readHeading('magnetic')).toMatchObject({ azimuthDeg: 120, axis });
  });

  it('has no azimuth near the zenith', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 120, pitchDeg: 85 });

    expect(tracker.readAzimuth('true')).toBeNull();
  });

  it('has no azimuth at zero acceleration', () => {
    const { tracker, sensors } = startTracker(null);
    const [listener] = sensors.listeners;

    listener.onSample({ magneticField: { x: -20, y: -40, z: 0 }, acceleration: { x: 0, y: 0, z: 0 } });

    expect(tracker.readAzimuth('true')).toBeNull();
  });

  it('smooths across north, not through south', () => {
    const { tracker, sensors } = startTracker({ magneticAzimuthDeg: 358 });

    sensors.emitPose({ magneticAzimuthDeg: 2 }, 1);

    expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(359);
  });
});

describe('calibration', () => {
  it.each([0, 19, 71, 900])('drops the azimuth at the first sample of %d µT', (fieldMicroteslas) => {
    const { tracker, sensors } = startTracker({ magneticAzimuthDeg: 90 });

    sensors.emitPose({ magneticAzimuthDeg: 90, fieldMicroteslas }, 1);

    expect([tracker.getStatus(), tracker.readAzimuth('true')]).toEqual(['uncalibrated', null]);
  });

  it('excludes uncalibrated samples from later azimuths', () => {
    const { tracker, sensors } = startTracker({ magneticAzimuthDeg: 200, fieldMicroteslas: 900 });

    sensors.emitPose({ magneticAzimuthDeg: 90 }, 1);

    expect(tracker.readAzimuth('magnetic').azimuthDeg).toBe(90);
  });
});

describe('staleness', () => {
  it('returns to waiting after one second without a sample', () => {
    const { tracker, sensors } = startTracker({ magneticAzimuthDeg: 90 });

    sensors.pose = null;
    jest.advanceTimersByTime(1000);

    expect(tracker.getStatus()).toBe('waiting');
  });

  it('rejects a stale sample even if the expiry timer is late', () => {
    const { tracker } = startTracker({ magneticAzimuthDeg: 90 });
    const staleTime = performance.now() + 1001;

    jest.spyOn(performance, 'now').mockReturnValueOnce(staleTime);

    expect(tracker.readAzimuth('true')).toBeNull();
  });

  it('drops the azimuth when tracking stops', () => {
    const { tracker, stopTracking } = startTracker({ magneticAzimuthDeg: 90 });

    stopTracking();

    expect(tracker.readAzimuth('true')).toBeNull();
  });
});
