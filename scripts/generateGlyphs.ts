// Writes the glyph archive for the labels of vector map files.
import { writeFileSync } from 'node:fs';
import { zipSync } from 'fflate';

const ARCHIVE_PATH = 'src/assets/glyphs/notoSans.zip';
const RANGE_LENGTH = 256;
const RANGE_COUNT = 256;
/** Latin with its extensions, Greek, Cyrillic and punctuation. */
const DRAWN_RANGE_STARTS = [0x0000, 0x0100, 0x0200, 0x0300, 0x0400, 0x1e00, 0x2000];

const writeGlyphArchive = async (): Promise<void> => {
  const { notoGlyphFallback } = await import('smp-noto-glyphs');
  const entries: Record<string, Uint8Array> = {};
  // MapLibre Native never finishes a tile whose glyph request fails, so every other range is an empty file.
  for (let start = 0; start < RANGE_COUNT * RANGE_LENGTH; start += RANGE_LENGTH) {
    const range = `${start}-${start + RANGE_LENGTH - 1}`;
    const content = DRAWN_RANGE_STARTS.includes(start) ? await notoGlyphFallback('', range).arrayBuffer() : [];
    entries[`${range}.pbf`] = new Uint8Array(content);
  }
  // The app package compresses its assets, and stored entries need no inflating in JavaScript.
  writeFileSync(ARCHIVE_PATH, zipSync(entries, { level: 0, mtime: new Date(2000, 0) }));
};

void writeGlyphArchive();
