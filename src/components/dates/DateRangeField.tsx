// SKELETON
import type { FC } from 'react';
import type { DateRange } from '@/types/datePicker.types';

interface DateRangeFieldProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export const DateRangeField: FC<DateRangeFieldProps> = () => null;
