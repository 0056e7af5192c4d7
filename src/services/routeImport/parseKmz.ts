import { ensureString } from 'ensure-string';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { WGS_84_CRS } from '@/services/projection/normalizeCrsName';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { MAX_KMZ_INFLATED_SIZE_BYTES } from './importLimits';
import { RouteRejectionError } from './routeRejectionError';
import { createFeatureTableBuilder, type RouteTable } from './routeTable';
import { readXmlFeatures } from './xml/readXmlFeatures';

/** Matches an entry of an Excel, OpenDocument or Numbers file. */
const WORKBOOK_ENTRY_PATTERN = /^(xl\/|content\.xml$|Index\/Document\.iwa$)/;

const isKmlEntry = ({ name }: UnzipFileInfo): boolean => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');

/** Reads the central directory without inflating any entry. */
const listEntries = (bytes: Uint8Array): UnzipFileInfo[] => {
  const entries: UnzipFileInfo[] = [];
  const collectEntry = (entry: UnzipFileInfo): boolean => {
    entries.push(entry);
    return false;
  };
  try {
    unzipSync(bytes, { filter: collectEntry });
  } catch {
    // The central directory is the last part of an archive.
    throw new RouteRejectionError({ rejectionReason: 'truncated_file' });
  }
  return entries;
};

const assertImportableArchive = (entries: UnzipFileInfo[]): void => {
  if (entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    throw new RouteRejectionError({ rejectionReason: 'workbook' });
  }
  if (!entries.some(isKmlEntry)) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });

  // fflate never inflates an entry past its declared size, and copies a stored entry's compressed size.
  const sizeBytes = entries.reduce((total, { size, originalSize }) => total + Math.max(size, originalSize), 0);
  const maxSizeBytes = MAX_KMZ_INFLATED_SIZE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    throw new RouteRejectionError({ rejectionReason: 'inflated_size_too_large', sizeBytes, maxSizeBytes });
  }
};

const inflateKmlEntries = (bytes: Uint8Array): Uint8Array[] => {
  try {
    return Object.values(unzipSync(bytes, { filter: isKmlEntry }));
  } catch {
    throw new RouteRejectionError({ rejectionReason: 'malformed_file', lineNumber: null });
  }
};

/** Merges every KML entry of the archive, because GDAL's `doc.kml` only links to one entry per layer. */
export const parseKmz = async (bytes: Uint8Array, reportProgress: ProgressReporter): Promise<RouteTable> => {
  assertImportableArchive(listEntries(bytes));
  const documents = inflateKmlEntries(bytes);
  const builder = createFeatureTableBuilder();
  for (const [index, documentBytes] of documents.entries()) {
    await readXmlFeatures(ensureString(documentBytes), builder, (fraction) =>
      reportProgress((index + fraction) / documents.length),
    );
  }
  return builder.buildTable('kmz', WGS_84_CRS);
};
