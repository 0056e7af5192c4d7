import { acceptTap, DOUBLE_TAP_WINDOW_MS, guardArea } from './tapGuard';

const FIRST_TAP = { pageX: 100, pageY: 300 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

it.each([
  ['rejects a tap at the same position after 400 ms', 400, 0, false],
  ['rejects a tap that has slipped by 30 dp', 100, 30, false],
  ['accepts an immediate tap on the neighbouring control', 0, 56, true],
  ['accepts a tap at the same position once the window has elapsed', DOUBLE_TAP_WINDOW_MS, 0, true],
])('%s', (_title, delayMs, offsetX, expectedResult) => {
  acceptTap(FIRST_TAP);
  jest.advanceTimersByTime(delayMs);

  expect(acceptTap({ ...FIRST_TAP, pageX: FIRST_TAP.pageX + offsetX })).toBe(expectedResult);
});

it('does not extend the window for a rejected tap', () => {
  acceptTap(FIRST_TAP);
  jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS - 1);
  acceptTap(FIRST_TAP);
  jest.advanceTimersByTime(1);

  expect(acceptTap(FIRST_TAP)).toBe(true);
});

it('gives an area that is guarded again a whole new window', () => {
  const area = { left: 0, top: 200, right: 360, bottom: 400 };
  guardArea(area);
  jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS - 1);
  guardArea(area);
  jest.advanceTimersByTime(1);

  expect(acceptTap(FIRST_TAP)).toBe(false);
});

describe('a repeatable control', () => {
  it('accepts consecutive taps', () => {
    acceptTap(FIRST_TAP, true);

    expect(acceptTap(FIRST_TAP, true)).toBe(true);
  });

  it('rejects the second tap of a double tap on another control', () => {
    acceptTap(FIRST_TAP);

    expect(acceptTap(FIRST_TAP, true)).toBe(false);
  });
});
