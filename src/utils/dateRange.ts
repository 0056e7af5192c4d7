import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { DateRange } from '@/types/datePicker.types';

export const DATE_PRESETS = ['any', 'today', 'yesterday', 'last7Days', 'last30Days'] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

export const UNBOUNDED_DATE_RANGE: DateRange = { startDate: null, endDate: null };

const PRESET_AGES = {
  today: { startAgeDays: 0, endAgeDays: 0 },
  yesterday: { startAgeDays: 1, endAgeDays: 1 },
  last7Days: { startAgeDays: 6, endAgeDays: 0 },
  last30Days: { startAgeDays: 29, endAgeDays: 0 },
};

/** Returns `YYYY-MM-DD` in the device's time zone. */
export const formatLocalDate = (date: Date | number): string => lightFormat(date, 'yyyy-MM-dd');

/** Returns `YYYY-MM-DD HH:mm` in the device's time zone. */
export const formatLocalDateTime = (timestamp: number): string => lightFormat(timestamp, 'yyyy-MM-dd HH:mm');

export const resolveDatePreset = (preset: DatePreset): DateRange => {
  if (preset === 'any') return UNBOUNDED_DATE_RANGE;
  const { startAgeDays, endAgeDays } = PRESET_AGES[preset];
  const now = Date.now();
  return { startDate: formatLocalDate(subDays(now, startAgeDays)), endDate: formatLocalDate(subDays(now, endAgeDays)) };
};

/** Returns the preset that currently resolves to `range`, or null for a custom range. */
export const findDatePreset = (range: DateRange): DatePreset | null =>
  DATE_PRESETS.find((preset) => {
    const { startDate, endDate } = resolveDatePreset(preset);
    return startDate === range.startDate && endDate === range.endDate;
  }) ?? null;

/** Sets one bound of `range`. If that would invert the range, both bounds become `date`. */
export const setRangeBound = (range: DateRange, bound: keyof DateRange, date: string): DateRange => {
  const { startDate, endDate }: DateRange = { ...range, [bound]: date };
  const isInverted = startDate !== null && endDate !== null && startDate > endDate;
  return isInverted ? { startDate: date, endDate: date } : { startDate, endDate };
};
