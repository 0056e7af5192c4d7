import { ensureString } from 'ensure-string';
import { WGS_84_CRS } from '@/services/projection/normalizeCrsName';
import type { RejectedRoute, RouteParseRequest, RouteParseResult } from '@/types/routeImport.types';
import { createProgressReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { CancellationError } from '@/utils/errors';
import { convertRouteTable } from './convertRouteTable';
import { parseCsv } from './csv/parseCsv';
import { MAX_ROUTE_FILE_SIZE_BYTES } from './importLimits';
import { parseGeoJson } from './parseGeoJson';
import { parseKmz } from './parseKmz';
import { RouteRejectionError } from './routeRejectionError';
import { createFeatureTableBuilder, type RouteTable } from './routeTable';
import { readXmlFeatures } from './xml/readXmlFeatures';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const FORMAT_PREFIX_LENGTH = 1024;
const BINARY_CONTENT_PATTERN = /^%PDF|[\x01-\x08]|(\0[^\0]){4}/;

const hasSignature = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, index) => bytes[index] === byte);

const readRouteTable = async (
  { bytes, columnMapping }: RouteParseRequest,
  reportProgress: ProgressReporter,
): Promise<RouteTable> => {
  if (hasSignature(bytes, XLS_SIGNATURE)) throw new RouteRejectionError({ rejectionReason: 'workbook' });
  if (hasSignature(bytes, ZIP_SIGNATURE)) return parseKmz(bytes, reportProgress);

  const text = ensureString(bytes);
  const prefix = text.trimStart().slice(0, FORMAT_PREFIX_LENGTH);
  if (prefix === '') throw new RouteRejectionError({ rejectionReason: 'empty_file' });
  if (BINARY_CONTENT_PATTERN.test(prefix)) {
    throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
  }
  if (prefix.startsWith('<')) {
    const builder = createFeatureTableBuilder();
    return builder.buildTable(await readXmlFeatures(text, builder, reportProgress), WGS_84_CRS);
  }
  if (/^(\[\s*)?\{/.test(prefix)) return parseGeoJson(text, reportProgress);
  return parseCsv(text, columnMapping, reportProgress);
};

/** Returns the rejection for a file over the size limit, so that a caller can refuse it without reading it. */
export const checkRouteFileSize = (sizeBytes: number): RejectedRoute | null =>
  sizeBytes > MAX_ROUTE_FILE_SIZE_BYTES
    ? { status: 'rejected', rejectionReason: 'file_too_large', sizeBytes, maxSizeBytes: MAX_ROUTE_FILE_SIZE_BYTES }
    : null;

/** Parses a CSV, GPX, GeoJSON, KML or KMZ file, recognized by its content. Invalid input resolves as `rejected`. */
export const parseRouteFile = async (request: RouteParseRequest): Promise<RouteParseResult> => {
  const sizeRejection = checkRouteFileSize(request.bytes.length);
  if (sizeRejection) return sizeRejection;

  const reportProgress = createProgressReporter(request);
  try {
    const table = await readRouteTable(request, reportProgress);
    await reportProgress(1);
    return convertRouteTable(table, request);
  } catch (error) {
    if (error instanceof RouteRejectionError) return { status: 'rejected', ...error.rejection };
    if (error instanceof CancellationError) return { status: 'cancelled' };
    throw error;
  }
};
