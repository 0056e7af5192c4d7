/** Phone keyboards offer a tick and a cross as emoji. No bundled font has those, so both would print alike. */
export const replaceEmojiMarks = (text: string): string => text.replace(/✅/g, '✔').replace(/[❌❎]/g, '✘');
