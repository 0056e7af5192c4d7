import { PageSizes, rgb, type RGB } from '@cantoo/pdf-lib';
import { palette } from '@/theme/palette';

// Lengths are in PDF points (1/72 inch).
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 52;
export const CELL_PADDING = 6;
export const BLOCK_GAP = 8;
export const SECTION_GAP = 18;

const parseHexColor = (hexColor: string): RGB => {
  const parseChannel = (offset: number): number => parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
};

export const pageColors = {
  navy: parseHexColor(palette.navy),
  white: parseHexColor(palette.white),
  primary: parseHexColor(palette.primary),
  accent: parseHexColor(palette.accent),
  orange: parseHexColor(palette.orange),
  error: parseHexColor(palette.error),
  caption: parseHexColor(palette.caption),
  divider: parseHexColor(palette.divider),
  // The app's off-white is invisible on paper.
  surface: parseHexColor('#F0F4F6'),
};

export type FontWeight = 'regular' | 'bold';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: RGB;
}

export const textStyles = {
  title: { weight: 'bold', size: 22, lineHeight: 28, color: pageColors.navy },
  heading: { weight: 'bold', size: 13, lineHeight: 18, color: pageColors.navy },
  strong: { weight: 'bold', size: 9, lineHeight: 12, color: pageColors.navy },
  body: { weight: 'regular', size: 9, lineHeight: 12, color: pageColors.navy },
  caption: { weight: 'regular', size: 8, lineHeight: 12, color: pageColors.caption },
  inverseHeading: { weight: 'bold', size: 13, lineHeight: 18, color: pageColors.white },
  inverseStrong: { weight: 'bold', size: 10, lineHeight: 18, color: pageColors.white },
  warning: { weight: 'bold', size: 9, lineHeight: 12, color: pageColors.error },
  link: { weight: 'bold', size: 9, lineHeight: 12, color: pageColors.primary },
  small: { weight: 'regular', size: 7, lineHeight: 9, color: pageColors.caption },
  smallStrong: { weight: 'bold', size: 7, lineHeight: 9, color: pageColors.navy },
  smallWarning: { weight: 'bold', size: 7, lineHeight: 9, color: pageColors.error },
} satisfies Record<string, TextStyle>;

/** By `visitOutcome ?? 'pending'`. The app's status colours are for navy and lack contrast on white. */
export const statusStyles = {
  done: { ...textStyles.body, color: pageColors.primary },
  inaccessible: { ...textStyles.body, color: pageColors.error },
  notFound: { ...textStyles.body, color: pageColors.error },
  pending: { ...textStyles.body, color: pageColors.caption },
};
