import type { SkParagraph } from '@shopify/react-native-skia';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { palette } from '@/theme/palette';
import { replaceEmojiMarks } from '@/utils/replaceEmojiMarks';
import { replaceScanReferences } from '@/utils/scanReference';
import { STAMP_FONTS, type Graphics } from './createGraphics';
import { truncateStampText } from './truncateStampText';

const MAX_LINE_COUNT = 2;
const TRUNCATION_STEP = 4;
const WORD_JOINER = '\u2060';

const preventReferenceWrapping = (text: string): string =>
  replaceScanReferences(text, (reference) => [...splitGraphemes(reference)].join(WORD_JOINER));

/** Yields the forms of `text` in order of preference. Skia's own ellipsis could fall inside a scan reference. */
function* generateCandidates(text: string): Generator<string> {
  yield preventReferenceWrapping(text);
  for (let length = countGraphemes(text); length > 0; length -= TRUNCATION_STEP) yield truncateStampText(text, length);
}

/** Wraps `text` to `width`, and shortens it until it fits `MAX_LINE_COUNT` lines. The caller disposes the result. */
export const layOutStampLine = (
  { skia: { Skia }, fontProvider }: Graphics,
  text: string,
  { width, fontSize }: { width: number; fontSize: number },
): SkParagraph => {
  const buildParagraph = (paragraphText: string): SkParagraph => {
    const builder = Skia.ParagraphBuilder.Make({}, fontProvider);
    builder.pushStyle({ color: Skia.Color(palette.white), fontFamilies: STAMP_FONTS, fontSize });
    const paragraph = builder.addText(paragraphText).build();
    paragraph.layout(width);
    return paragraph;
  };

  for (const candidate of generateCandidates(replaceEmojiMarks(text))) {
    const paragraph = buildParagraph(candidate);
    if (paragraph.getLineMetrics().length <= MAX_LINE_COUNT) return paragraph;
    paragraph.dispose();
  }
  return buildParagraph('…');
};
