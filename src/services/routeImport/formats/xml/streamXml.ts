import { SaxesParser } from 'saxes';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';

/** `path` holds the local names from the root to the current element, inclusive. */
export interface XmlHandler {
  /** In both handlers, `text` is the character data since the previous tag. */
  handleOpenTag: (tagName: string, path: readonly string[], attributes: Record<string, string>, text: string) => void;
  handleCloseTag: (tagName: string, path: readonly string[], text: string) => void;
  /** Removes markup that the handler does not need from the next chunk. */
  filterChunk?: (chunk: string, path: readonly string[]) => string;
}

const CHUNK_LENGTH = 8 * 1024;
const MAX_ELEMENT_DEPTH = 200;

/** Parses a document in chunks, with the handler that `createHandler` returns for its root element. */
export const streamXml = async (
  fileText: string,
  createHandler: (rootName: string) => XmlHandler,
  reportProgress: ProgressReporter,
): Promise<void> => {
  const text = fileText.trim();
  const parser = new SaxesParser();
  const path: string[] = [];
  let root: { name: string; handler: XmlHandler } | undefined;
  let elementText = '';

  const appendText = (characters: string): void => {
    elementText += characters;
  };
  const rejectMalformedFile = (): never => {
    throw createMalformedFileError(parser.line);
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', rejectMalformedFile);
  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
    root ??= { name, handler: createHandler(localName) };
    path.push(localName);
    if (path.length > MAX_ELEMENT_DEPTH) rejectMalformedFile();
    root.handler.handleOpenTag(localName, path, attributes, elementText);
    elementText = '';
  });
  parser.on('closetag', () => {
    root?.handler.handleCloseTag(path[path.length - 1] ?? '', path, elementText);
    path.pop();
    elementText = '';
  });

  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    await reportProgress(offset / text.length);
    const chunk = text.slice(offset, offset + CHUNK_LENGTH);
    parser.write(root?.handler.filterChunk?.(chunk, path) ?? chunk);
  }
  if (!root || path.length > 0) {
    // An unescaped `&` also leaves elements open, because the parser reads the rest as an entity name.
    const isComplete = root !== undefined && text.endsWith(`</${root.name}>`);
    throw isComplete ? createMalformedFileError() : new RouteRejectionError({ rejectionReason: 'truncated_file' });
  }
  parser.close();
};
