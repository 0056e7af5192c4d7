import { createFakeLocation, GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createPositionTracker } from './createPositionTracker';

jest.useFakeTimers();

let location;
let tracker;
let stopTracking;

beforeEach(() => {
  location = createFakeLocation();
  tracker = createPositionTracker(location);
  stopTracking = tracker.startTracking();
});

it('keeps a fix for 30 s', () => {
  jest.advanceTimersByTime(30_000);

  expect(tracker.readFix()).toEqual({ ...GOOD_FIX, fixAgeMs: 30_000 });
});

it('drops a fix older than 30 s without a new event', () => {
  jest.advanceTimersByTime(30_001);

  expect(tracker.getState().fix).toBeNull();
});

it('drops the fix when location services are switched off', () => {
  location.listeners.forEach((listener) => listener.onAvailabilityChange({ isEnabled: false, isPrecise: true }));

  expect(tracker.readFix()).toBeNull();
});

it('keeps the receiver on while another screen tracks', () => {
  tracker.startTracking();
  stopTracking();

  expect(location.listeners.size).toBe(1);
});
