// SKELETON
import type * as english from '../en/dates';

export const dates: typeof english.dates = {
  title: 'Dates',
};
