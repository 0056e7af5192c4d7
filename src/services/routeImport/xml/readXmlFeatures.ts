import { SaxesParser } from 'saxes';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../routeRejectionError';
import type { FeatureTableBuilder } from '../routeTable';
import { createGpxHandler } from './createGpxHandler';
import { createKmlHandler } from './createKmlHandler';
import { removeTrackPoints } from './removeTrackPoints';
import type { XmlHandler } from './xmlHandler.types';

type XmlFormat = 'gpx' | 'kml';

const CHUNK_LENGTH = 64 * 1024;
const MAX_ELEMENT_DEPTH = 200;

const identifyFormat = (rootName: string): XmlFormat => {
  if (rootName === 'gpx') return 'gpx';
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName)) return 'kml';
  throw new RouteRejectionError({ rejectionReason: rootName === 'Workbook' ? 'workbook' : 'unrecognized_format' });
};

/** Streams a GPX or KML document into `builder`, and returns the format that its root element identifies. */
export const readXmlFeatures = async (
  fileText: string,
  builder: FeatureTableBuilder,
  reportProgress: ProgressReporter,
): Promise<XmlFormat> => {
  const text = fileText.trim();
  const parser = new SaxesParser();
  const path: string[] = [];
  let root: { name: string; format: XmlFormat; handler: XmlHandler } | undefined;
  let elementText = '';

  const appendText = (characters: string): void => {
    elementText += characters;
  };
  const rejectMalformedFile = (): never => {
    throw new RouteRejectionError({ rejectionReason: 'malformed_file', lineNumber: parser.line });
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', rejectMalformedFile);
  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
    if (!root) {
      const format = identifyFormat(localName);
      root = { name, format, handler: format === 'gpx' ? createGpxHandler(builder) : createKmlHandler(builder) };
    }
    path.push(localName);
    if (path.length > MAX_ELEMENT_DEPTH) rejectMalformedFile();
    root.handler.handleOpenTag(localName, path, attributes);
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
    parser.write(path.includes('trkseg') ? removeTrackPoints(chunk) : chunk);
  }
  if (!root || path.length > 0) {
    // An unescaped `&` also leaves elements open, because the parser reads the rest as an entity name.
    const isComplete = root !== undefined && text.endsWith(`</${root.name}>`);
    throw new RouteRejectionError(
      isComplete ? { rejectionReason: 'malformed_file', lineNumber: null } : { rejectionReason: 'truncated_file' },
    );
  }
  parser.close();
  return root.format;
};
