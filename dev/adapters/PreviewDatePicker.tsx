// SKELETON
import type { FC } from 'react';
import type { DatePickerProps } from '@/types/datePicker.types';

export const PreviewDatePicker: FC<DatePickerProps> = () => null;
