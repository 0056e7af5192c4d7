import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

export interface ReportFont {
  pdfFont: PDFFont;
  hasGlyph: (character: string) => boolean;
  measureWidth: (text: string, size: number) => number;
}

/** Embeds the used glyphs only. */
export const embedReportFont = async (document: PDFDocument, fontBytes: Uint8Array): Promise<ReportFont> => {
  document.registerFontkit(fontkit);
  // Without substitutions, the width of a text is the sum of its characters' widths, which can be cached.
  const features = { liga: false, ccmp: false, frac: false, kern: false };
  const pdfFont = await document.embedFont(fontBytes, { subset: true, features });
  const codePoints = new Set(pdfFont.getCharacterSet());
  // U+FFFF terminates the cmap table and has no glyph.
  codePoints.delete(0xffff);
  const unitWidths = new Map<string, number>();

  const measureCharacter = (character: string): number => {
    const unitWidth = unitWidths.get(character) ?? pdfFont.widthOfTextAtSize(character, 1);
    unitWidths.set(character, unitWidth);
    return unitWidth;
  };

  return {
    pdfFont,
    hasGlyph: (character) => codePoints.has(character.codePointAt(0) ?? 0),
    measureWidth: (text, size) => size * [...text].reduce((sum, character) => sum + measureCharacter(character), 0),
  };
};
