import { createFakeLocation } from '@test/fakes/createFakeLocation';
import { createPositionTracker } from '@/services/position/createPositionTracker';
import { startMeasurement } from './startMeasurement';

let location;
let state;

const emitFixes = (fixCount, intervalMs, changes = {}) => {
  for (let index = 0; index < fixCount; index += 1) {
    jest.advanceTimersByTime(intervalMs);
    location.emitFix(changes);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocation();
  state = undefined;
  const positionTracker = createPositionTracker(location);
  positionTracker.startTracking();
  startMeasurement(positionTracker, (newState) => (state = newState));
});

afterEach(() => jest.useRealTimers());

it('ignores the fix received before it started', () => {
  location.listeners.forEach((listener) => listener.onAvailabilityChange(location.availability));

  expect(state).toBeUndefined();
});

it('drops poor fixes', () => {
  emitFixes(3, 1000, { accuracyM: 31 });
  emitFixes(1, 1000, { accuracyM: 30 });

  expect(state).toMatchObject({ isComplete: false, position: { fixCount: 1, accuracyM: 30 } });
});

it('drops the fixes that precede a gap of more than 30 s', () => {
  emitFixes(5, 1000);
  emitFixes(1, 30_001, { lat: 46 });

  expect(state.position).toMatchObject({ fixCount: 1, lat: 46 });
});

it('ends after 20 fixes', () => {
  emitFixes(25, 1000);

  expect(state).toMatchObject({ isComplete: true, position: { fixCount: 20 } });
});

it('ends after 60 s with a slow receiver', () => {
  emitFixes(10, 15_000);

  expect(state).toMatchObject({ isComplete: true, position: { fixCount: 5 } });
});
