const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes text for XML and HTML, and replaces the characters that XML 1.0 forbids with a space. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"]|[^\t\n\r\u0020-\ufffd]/g, (character) => ENTITIES[character] ?? ' ');
