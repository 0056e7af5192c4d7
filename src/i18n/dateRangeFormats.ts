import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from '@/types/datePicker.types';
import { findDatePreset } from '@/utils/dateRange';
import { getDateLocale, i18n } from './i18n';

/** Formats a `YYYY-MM-DD` date as "6 Jan 2027". */
export const formatShortDate = (localDate: string): string =>
  format(parseISO(localDate), 'd MMM yyyy', { locale: getDateLocale() });

/** Returns the name of the preset that matches `range`, or else its bounds. */
export const formatDateRange = (range: DateRange): string => {
  const preset = findDatePreset(range);
  if (preset) return i18n.t(`dates.presets.${preset}`);

  const startDate = range.startDate && formatShortDate(range.startDate);
  const endDate = range.endDate && formatShortDate(range.endDate);
  if (startDate === null) return i18n.t('dates.until', { endDate });
  if (endDate === null) return i18n.t('dates.since', { startDate });
  return startDate === endDate ? startDate : `${startDate} – ${endDate}`;
};
