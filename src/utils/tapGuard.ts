import { createEmitter } from './createEmitter';

/** A tap that follows another at the same position within this delay is treated as accidental. */
export const DOUBLE_TAP_WINDOW_MS = 500;
// Less than a touch target, so that a quick tap on the centre of a neighbouring control is accepted.
const DOUBLE_TAP_SLOP = 40;

interface TapPosition {
  pageX: number;
  pageY: number;
}

/** In page coordinates. */
export interface ScreenArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const guardedAreas = new Set<ScreenArea>();
const guardChanges = createEmitter();

export const subscribeToTapGuard = guardChanges.subscribe;

export const hasGuardedArea = (): boolean => guardedAreas.size > 0;

/** Rejects the taps in `area` for `DOUBLE_TAP_WINDOW_MS`, whichever control is there by then. */
export const guardArea = (area: ScreenArea): void => {
  const entry = { ...area };
  guardedAreas.add(entry);
  guardChanges.emit();
  // Unlike a clock comparison, a timer also covers a tap that was queued while the JavaScript thread was busy.
  setTimeout(() => {
    guardedAreas.delete(entry);
    guardChanges.emit();
  }, DOUBLE_TAP_WINDOW_MS);
};

/** Returns false for a tap in a guarded area. An accepted tap guards the area around it, unless `isRepeatable`. */
export const acceptTap = ({ pageX, pageY }: TapPosition, isRepeatable = false): boolean => {
  const isGuarded = [...guardedAreas].some(
    ({ left, top, right, bottom }) => pageX >= left && pageX <= right && pageY >= top && pageY <= bottom,
  );
  if (isGuarded) return false;
  if (isRepeatable) return true;

  guardArea({
    left: pageX - DOUBLE_TAP_SLOP,
    top: pageY - DOUBLE_TAP_SLOP,
    right: pageX + DOUBLE_TAP_SLOP,
    bottom: pageY + DOUBLE_TAP_SLOP,
  });
  return true;
};
