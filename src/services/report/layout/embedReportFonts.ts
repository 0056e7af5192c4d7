import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { BundledFont } from '@/types/graphics.types';
import type { FontWeight } from './pageStyles';

// Without substitutions, the width of a text is the sum of its characters' widths, which can be cached.
const FONT_FEATURES = { liga: false, ccmp: false, frac: false, kern: false };
/** The fallback font serves these blocks only: its other scripts need shaping, which the layout does not do. */
const SYMBOL_PATTERN = /[\u2010-\u2bff]/;

interface EmbeddedFont {
  pdfFont: PDFFont;
  hasGlyph: (character: string) => boolean;
}

interface TextRun {
  text: string;
  pdfFont: PDFFont;
}

export interface ReportFont {
  hasGlyph: (character: string) => boolean;
  measureWidth: (text: string, size: number) => number;
  /** Splits `text` where it changes between the text font and the symbol font. */
  splitRuns: (text: string) => TextRun[];
}

const combineFonts = (textFont: EmbeddedFont, symbolFont: EmbeddedFont): ReportFont => {
  const selectFont = (character: string): PDFFont => (textFont.hasGlyph(character) ? textFont : symbolFont).pdfFont;

  const unitWidths = new Map<string, number>();
  const measureCharacter = (character: string): number => {
    const unitWidth = unitWidths.get(character) ?? selectFont(character).widthOfTextAtSize(character, 1);
    unitWidths.set(character, unitWidth);
    return unitWidth;
  };

  return {
    hasGlyph: (character) =>
      textFont.hasGlyph(character) || (SYMBOL_PATTERN.test(character) && symbolFont.hasGlyph(character)),
    measureWidth: (text, size) => size * [...text].reduce((sum, character) => sum + measureCharacter(character), 0),
    splitRuns: (text) => {
      const runs: TextRun[] = [];
      for (const character of text) {
        const pdfFont = selectFont(character);
        const lastRun = runs.at(-1);
        if (lastRun?.pdfFont === pdfFont) lastRun.text += character;
        else runs.push({ text: character, pdfFont });
      }
      return runs;
    },
  };
};

/** Embeds the used glyphs only. */
export const embedReportFonts = async (
  document: PDFDocument,
  readFont: ServiceAdapters['readFont'],
): Promise<Record<FontWeight, ReportFont>> => {
  const embedFont = async (font: BundledFont): Promise<EmbeddedFont> => {
    const pdfFont = await document.embedFont(await readFont(font), { subset: true, features: FONT_FEATURES });
    const codePoints = new Set(pdfFont.getCharacterSet());
    // U+FFFF terminates the cmap table and has no glyph.
    codePoints.delete(0xffff);
    return { pdfFont, hasGlyph: (character) => codePoints.has(character.codePointAt(0) ?? 0) };
  };

  document.registerFontkit(fontkit);
  const symbolFont = await embedFont('symbols');
  return {
    regular: combineFonts(await embedFont('regular'), symbolFont),
    bold: combineFonts(await embedFont('bold'), symbolFont),
  };
};
