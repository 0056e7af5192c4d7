import { findAzimuthLock } from './azimuthLocks';

const LOCKED_AT = Date.UTC(2027, 0, 7, 10);
const createLock = (photoId) => ({ azimuth: { azimuthDeg: 247, azimuthRef: 'true' }, lockedAt: LOCKED_AT, photoId });

it('prefers a new lock to that of the retaken photo', () => {
  expect(findAzimuthLock([createLock('head'), createLock(null)], 'head', LOCKED_AT).photoId).toBeNull();
});

it.each([null, 'base'])('ignores the lock of another photo when retakenPhotoId is %s', (retakenPhotoId) => {
  expect(findAzimuthLock([createLock('head')], retakenPhotoId, LOCKED_AT)).toBeNull();
});

describe.each([
  ['an unused lock', null],
  ['the lock of a retaken photo', 'head'],
])('%s', (_title, photoId) => {
  const lock = createLock(photoId);

  it('applies for 30 minutes', () => {
    expect(findAzimuthLock([lock], photoId, LOCKED_AT + 1_799_999)).toBe(lock);
  });

  it('expires after 30 minutes', () => {
    expect(findAzimuthLock([lock], photoId, LOCKED_AT + 1_800_000)).toBeNull();
  });

  it('expires when the clock is set back', () => {
    expect(findAzimuthLock([lock], photoId, LOCKED_AT - 1)).toBeNull();
  });
});
