import type { RouteRejection } from '@/types/routeImport.types';
import { readFileLayers } from './formats/readFileLayers';
import { MAX_INFLATED_SIZE_BYTES, MAX_ROUTE_FILE_SIZE_BYTES } from './importLimits';
import { createMalformedFileError, RouteRejectionError } from './routeRejectionError';
import type { ReadContext, ReaderAdapters, SourceFile, SourceLayer } from './sourceLayer';

interface ReadOptions extends Pick<ReadContext, 'content' | 'reportProgress'> {
  maxVertexCount?: number;
}

/** Returns a function that adds to a total, and throws once the total passes `limit`. */
const createLimitCounter = (
  limit: number,
  buildRejection: (total: number) => RouteRejection,
): ((amount: number) => void) => {
  let total = 0;
  return (amount) => {
    total += amount;
    if (total > limit) throw new RouteRejectionError(buildRejection(total));
  };
};

const assertTotalSize = (files: SourceFile[]): void => {
  const sizeBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  const maxSizeBytes = MAX_ROUTE_FILE_SIZE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    throw new RouteRejectionError({ rejectionReason: 'file_too_large', sizeBytes, maxSizeBytes });
  }
};

const deduplicateNames = (layers: SourceLayer[]): SourceLayer[] => {
  const names = new Set<string>();
  return layers.map((layer) => {
    let { name } = layer;
    for (let suffix = 2; names.has(name); suffix += 1) name = `${layer.name} (${suffix})`;
    names.add(name);
    return { ...layer, name };
  });
};

/** Reads the points or the shapes of `files` into uniquely named layers. Bad input throws `RouteRejectionError`. */
export const readSourceLayers = async (
  { openTemporaryDatabase }: ReaderAdapters,
  files: SourceFile[],
  { maxVertexCount = Infinity, ...options }: ReadOptions,
): Promise<SourceLayer[]> => {
  assertTotalSize(files);
  const context: ReadContext = {
    ...options,
    openTemporaryDatabase,
    countInflatedBytes: createLimitCounter(MAX_INFLATED_SIZE_BYTES, (sizeBytes) => ({
      rejectionReason: 'inflated_size_too_large',
      sizeBytes,
      maxSizeBytes: MAX_INFLATED_SIZE_BYTES,
    })),
    countVertices: createLimitCounter(maxVertexCount, () => ({
      rejectionReason: 'too_many_vertices',
      maxCount: maxVertexCount,
    })),
  };
  try {
    return deduplicateNames(await readFileLayers(files, context));
  } catch (error) {
    // An offset points outside a binary file, or nesting overflows the stack.
    throw error instanceof RangeError ? createMalformedFileError() : error;
  }
};
