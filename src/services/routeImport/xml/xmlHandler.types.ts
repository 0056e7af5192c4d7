/** `path` holds the local names from the root to the current element, inclusive. */
export interface XmlHandler {
  handleOpenTag: (tagName: string, path: readonly string[], attributes: Record<string, string>) => void;
  /** `text` is the character data since the previous tag. */
  handleCloseTag: (tagName: string, path: readonly string[], text: string) => void;
}
