import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { LengthUnit } from '@/types/appSettings.types';
import type { TemplateField, TemplateValue } from '@/types/template.types';
import { formatLength } from '@/utils/geoFormatting';
import { getCurrentLanguage, getDateLocale, i18n } from './i18n';

// These use the current language. A component that calls one also calls useTranslation, to re-render on a change.

const LONG_UNITS = { m: { symbol: 'km', lengthM: 1000 }, ft: { symbol: 'mi', lengthM: 1609.344 } } as const;

export const formatDecimal = (value: number): string =>
  getCurrentLanguage() === 'fr' ? String(value).replace('.', ',') : String(value);

const formatApproximately = (value: number): string => formatDecimal(Number(value.toFixed(value < 100 ? 1 : 0)));

/** Uses metres or feet, then kilometres or miles. */
export const formatTravelDistance = (distanceM: number, units: LengthUnit): string => {
  const { symbol, lengthM } = LONG_UNITS[units];
  return distanceM < lengthM ? formatLength(distanceM, units) : `${formatApproximately(distanceM / lengthM)} ${symbol}`;
};

export const formatByteSize = (sizeBytes: number): string =>
  sizeBytes < 1e9
    ? i18n.t('common.megabytes', { size: formatApproximately(Math.ceil(sizeBytes / 1e5) / 10) })
    : i18n.t('common.gigabytes', { size: formatApproximately(sizeBytes / 1e9) });

/** Formats a `YYYY-MM-DD` date as "Today", "Yesterday" or "Wed 6 January". */
export const formatDayLabel = (localDate: string): string => {
  const date = parseISO(localDate);
  const ageDays = differenceInCalendarDays(Date.now(), date);
  if (ageDays === 0) return i18n.t('common.today');
  if (ageDays === 1) return i18n.t('common.yesterday');
  return format(date, isThisYear(date) ? 'EEE d MMMM' : 'EEE d MMMM yyyy', { locale: getDateLocale() });
};

/** Formats a value for a table cell, without a unit. */
export const formatTemplateValue = (value: TemplateValue): string => {
  if (typeof value === 'boolean') return i18n.t(value ? 'common.yes' : 'common.no');
  if (Array.isArray(value)) return value.join(' | ');
  return typeof value === 'number' ? formatDecimal(value) : value;
};

/** Formats an answer for reading: "8.5 m" or "Fibre, Copper". */
export const formatFieldValue = ({ unit }: Pick<TemplateField, 'unit'>, value: TemplateValue): string => {
  if (Array.isArray(value)) return value.join(', ');
  return typeof value === 'number' && unit ? `${formatDecimal(value)} ${unit}` : formatTemplateValue(value);
};
