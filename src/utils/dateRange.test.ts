import { DATE_PRESETS, findDatePreset, resolveDatePreset, setRangeBound } from './dateRange';

const JANUARY_RANGE = { startDate: '2027-01-10', endDate: '2027-01-20' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 3, 0, 30) }));
afterEach(() => jest.useRealTimers());

describe('resolveDatePreset', () => {
  it.each([
    ['any', null, null],
    ['today', '2027-01-03', '2027-01-03'],
    ['yesterday', '2027-01-02', '2027-01-02'],
    ['last7Days', '2026-12-28', '2027-01-03'],
    ['last30Days', '2026-12-05', '2027-01-03'],
  ])('resolves %s to inclusive local dates', (preset, startDate, endDate) => {
    expect(resolveDatePreset(preset)).toEqual({ startDate, endDate });
  });
});

describe('findDatePreset', () => {
  it.each(DATE_PRESETS)('recognizes the range of %s', (preset) => {
    expect(findDatePreset(resolveDatePreset(preset))).toBe(preset);
  });

  it('returns null for a custom range', () => {
    expect(findDatePreset(JANUARY_RANGE)).toBeNull();
  });
});

describe('setRangeBound', () => {
  it('keeps the other bound', () => {
    expect(setRangeBound(JANUARY_RANGE, 'endDate', '2027-01-15')).toEqual({ ...JANUARY_RANGE, endDate: '2027-01-15' });
  });

  it.each([
    ['startDate', '2027-02-01'],
    ['endDate', '2027-01-01'],
  ])('moves the other bound when %s crosses it', (bound, date) => {
    expect(setRangeBound(JANUARY_RANGE, bound, date)).toEqual({ startDate: date, endDate: date });
  });
});
