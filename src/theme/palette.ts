import type { AccuracyClass } from '@/types/geo.types';

export const palette = {
  navy: '#023047',
  deepNavy: '#011B29',
  offWhite: '#FAFAF8',
  white: '#FFFFFF',
  primary: '#14788F',
  accent: '#8DC9E5',
  orange: '#FF6B00',
  good: '#00FF6C',
  fair: '#FFB603',
  poor: '#FF6B6B',
  error: '#C62828',
  caption: '#5F5C5F',
  divider: '#E7E7E7',
  inputBorder: '#8A878A',
  captionOnNavy: '#C0CBD1',
  errorOnNavy: '#FF9B9B',
  cardFill: 'rgba(255, 255, 255, 0.1)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  controlBorderOnNavy: 'rgba(255, 255, 255, 0.4)',
  backdrop: 'rgba(1, 27, 41, 0.75)',
} as const;

/** The background that content is drawn on: navy or off-white. */
export type Tone = 'dark' | 'light';

export const toneColors = {
  dark: {
    background: palette.navy,
    text: palette.white,
    caption: palette.captionOnNavy,
    accent: palette.accent,
    error: palette.errorOnNavy,
    surface: palette.cardFill,
    divider: palette.cardBorder,
    controlBorder: palette.controlBorderOnNavy,
    inputBorder: palette.controlBorderOnNavy,
  },
  light: {
    background: palette.offWhite,
    text: palette.navy,
    caption: palette.caption,
    accent: palette.primary,
    error: palette.error,
    surface: palette.white,
    divider: palette.divider,
    controlBorder: palette.navy,
    inputBorder: palette.inputBorder,
  },
} as const;

export type ToneColors = (typeof toneColors)[Tone];

/** Status colours for use on navy. */
export const accuracyColors: Record<AccuracyClass, string> = {
  good: palette.good,
  fair: palette.fair,
  poor: palette.poor,
  none: palette.white,
};
