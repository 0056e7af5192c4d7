/** `path` holds the local names from the root to the current element, inclusive. */
export interface XmlHandler {
  handleOpenTag: (path: readonly string[], attributes: Record<string, string>) => void;
  /** `text` is the character data since the previous tag. */
  handleCloseTag: (path: readonly string[], text: string) => void;
}
