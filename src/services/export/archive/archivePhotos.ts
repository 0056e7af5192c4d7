import { strToU8 } from 'fflate';
import type { Services } from '@/services/createServices';
import type { PhotoEntry } from '@/types/export.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { encodeText } from '../formats/encodeText';
import { formatCsv } from '../formats/formatCsv';
import { buildPhotoColumns } from '../tables/buildPhotoColumns';
import { listArchivedEntries, type ContentIndex } from '../tables/tableContext';
import { archivePhoto } from './archivePhoto';
import { ENTRY_OVERHEAD_BYTES, type PartWriter } from './createPartWriter';
import { measureFile } from './inspectPhotoFiles';

/** Returns an upper bound on the space that the files of an inspected `entry` take in an archive. */
export const measureEntry = (services: Services, entry: PhotoEntry): number =>
  entry.includedKinds.reduce((sum, kind) => sum + measureFile(services, entry, kind) + ENTRY_OVERHEAD_BYTES, 0);

interface PhotoBatch {
  index: ContentIndex;
  entries: PhotoEntry[];
}

/**
 * Adds the inspected `entries` point by point, and resolves to them as archived. A point that does not fit in the current
 * part starts the next, and is split only if it does not fit there either. Each part of a split archive gets the table of
 * its own photos.
 */
export const archivePhotos = async (
  services: Services,
  writer: PartWriter,
  { index, entries }: PhotoBatch,
  reportProgress: ProgressReporter,
): Promise<PhotoEntry[]> => {
  const columns = buildPhotoColumns(index);
  const archivedEntries = new Map<PhotoEntry, PhotoEntry>();
  const yieldIfBusy = (): Promise<void> => reportProgress(archivedEntries.size / entries.length);
  let partRows: PhotoEntry[] = [];
  let partRowBytes = 0;

  const addPartTable = async (): Promise<void> => {
    const bytes = await encodeText(formatCsv({ columns, rows: listArchivedEntries(partRows) }), yieldIfBusy);
    await writer.addFile(`photos-part${writer.getPartNumber()}.csv`, bytes);
    partRows = [];
    partRowBytes = 0;
  };

  const ensureCapacity = async (sizeBytes: number): Promise<void> => {
    if (writer.hasCapacity(sizeBytes + partRowBytes)) return;
    await addPartTable();
    await writer.endPart();
  };

  const pointGroups = [...groupByKey(entries, ({ photo }) => photo.pointId ?? photo.surveyId).values()];
  const hasPartLimit = Number.isFinite(writer.maxFileSizeBytes);
  const tableLines = formatCsv({ columns, rows: hasPartLimit ? pointGroups.flat() : [] });
  const measureNextLine = (): number => strToU8(tableLines.next().value ?? '').length;
  const emptyTableBytes = measureNextLine() + ENTRY_OVERHEAD_BYTES;

  for (const pointEntries of pointGroups) {
    const measuredEntries = pointEntries.map((entry) => {
      const rowBytes = measureNextLine();
      return { entry, rowBytes, sizeBytes: rowBytes + measureEntry(services, entry) };
    });
    await ensureCapacity(measuredEntries.reduce((sum, { sizeBytes }) => sum + sizeBytes, emptyTableBytes));
    for (const { entry, rowBytes, sizeBytes } of measuredEntries) {
      await ensureCapacity(sizeBytes + emptyTableBytes);
      const archivedEntry = await archivePhoto(services, writer, entry);
      archivedEntries.set(entry, archivedEntry);
      partRows.push(archivedEntry);
      partRowBytes += rowBytes;
      await yieldIfBusy();
    }
  }
  if (writer.getPartNumber() > 1) await addPartTable();
  return entries.map((entry) => archivedEntries.get(entry) ?? entry);
};
