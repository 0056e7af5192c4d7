import { palette } from './palette';

/** The colour and icon of a mission point, by `visitOutcome ?? 'pending'`. */
export const pointStatusStyles = {
  pending: { color: palette.fair, icon: 'flag' },
  done: { color: palette.good, icon: 'check' },
  inaccessible: { color: palette.poor, icon: 'block' },
  notFound: { color: palette.poor, icon: 'question-mark' },
} as const;
