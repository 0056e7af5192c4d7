import { strToU8 } from 'fflate';
import type { Services } from '@/services/createServices';
import { readSettings } from '@/services/settings/storedSettings';
import type { PhotoEntry } from '@/types/export.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { encodeText } from '../formats/encodeText';
import { formatCsv } from '../formats/formatCsv';
import { buildPhotoColumns } from '../tables/buildPhotoColumns';
import type { ContentIndex } from '../tables/tableContext';
import { archivePhoto } from './archivePhoto';
import { ENTRY_OVERHEAD_BYTES, type PartWriter } from './createPartWriter';
import { measureFile } from './inspectPhotoFiles';

/** Returns an upper bound on the space that the files of the inspected `entries` take in an archive. */
export const measureEntries = (services: Services, entries: PhotoEntry[]): number =>
  entries
    .flatMap((entry) => entry.includedKinds.map((kind) => measureFile(services, entry, kind) + ENTRY_OVERHEAD_BYTES))
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);

interface PhotoBatch {
  index: ContentIndex;
  entries: PhotoEntry[];
  hasPartLimit: boolean;
}

/**
 * Adds the inspected `entries` point by point, and resolves to them as archived. A point that does not fit in the current
 * part starts the next, and is split only if it does not fit there either. Each part of a split archive gets the table of
 * its own photos.
 */
export const archivePhotos = async (
  services: Services,
  writer: PartWriter,
  { index, entries, hasPartLimit }: PhotoBatch,
  reportProgress: ProgressReporter,
): Promise<PhotoEntry[]> => {
  const columns = buildPhotoColumns(index);
  const appSettings = readSettings(services.database);
  const archivedEntries = new Map<PhotoEntry, PhotoEntry>();
  const yieldIfBusy = (): Promise<void> => reportProgress(archivedEntries.size / entries.length);
  const measureTable = (rows: PhotoEntry[]): number => strToU8([...formatCsv({ columns, rows })].join('')).length;
  const emptyTableBytes = measureTable([]);
  const measureRows = (rows: PhotoEntry[]): number => measureTable(rows) - emptyTableBytes;
  let partRows: PhotoEntry[] = [];
  let partRowBytes = 0;

  const addPartTable = async (): Promise<void> => {
    const bytes = await encodeText(formatCsv({ columns, rows: partRows }), yieldIfBusy);
    await writer.addFile(`photos-part${writer.getPartNumber()}.csv`, bytes);
    partRows = [];
    partRowBytes = 0;
  };

  const makeRoomFor = async (rows: PhotoEntry[]): Promise<void> => {
    if (!hasPartLimit) return;
    const tableBytes = ENTRY_OVERHEAD_BYTES + emptyTableBytes + partRowBytes + measureRows(rows);
    if (writer.hasRoomFor(measureEntries(services, rows) + tableBytes)) return;
    await addPartTable();
    await writer.endPart();
  };

  for (const pointEntries of groupByKey(entries, ({ photo }) => photo.pointId ?? photo.surveyId).values()) {
    await makeRoomFor(pointEntries);
    for (const entry of pointEntries) {
      await makeRoomFor([entry]);
      const { maxFileSizeBytes } = {
        ...appSettings,
        ...index.missionsById.get(entry.photo.missionId)?.deliveryOverrides,
      };
      const archivedEntry = await archivePhoto(services, writer, entry, maxFileSizeBytes ?? Infinity);
      archivedEntries.set(entry, archivedEntry);
      if (hasPartLimit && archivedEntry.includedKinds.length > 0) {
        partRows.push(archivedEntry);
        partRowBytes += measureRows([archivedEntry]);
      }
      await yieldIfBusy();
    }
  }
  if (writer.getPartNumber() > 1) await addPartTable();
  return entries.map((entry) => archivedEntries.get(entry) ?? entry);
};
