import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import { buildExportName } from '@/services/export/buildExportName';
import { summarizeExport } from '@/services/export/summarizeExport';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ExportSource } from '@/types/export.types';
import type { FileStorage } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { readReportContent } from './readReportContent';
import { renderReport } from './renderReport';
import { assertReportPhotoCount, MAX_IMAGE_BYTES } from './reportLimits';

const TEXT_BYTES_PER_POINT = 2000;
/** Bounds the native copy that each write makes. */
const WRITE_CHUNK_BYTES = 4_000_000;

const writeChunks = async (
  fileStorage: FileStorage,
  path: string,
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<void> => {
  const output = fileStorage.openFileWriter(path);
  try {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      output.write(bytes.slice(offset, offset + WRITE_CHUNK_BYTES));
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  } finally {
    output.close();
  }
};

/** Writes the PDF report of `source` to a share directory. A failure or a cancellation leaves no file. */
export const createReport = async (
  services: Services,
  source: ExportSource,
  control: TaskControl,
): Promise<{ path: string; fileName: string }> => {
  const { database, fileStorage } = services;
  const summary = summarizeExport(services, source);
  assertReportPhotoCount(summary.photoCount);
  const reportBytes = summary.photoCount * MAX_IMAGE_BYTES + summary.pointCount * TEXT_BYTES_PER_POINT;
  await assertFreeSpace(fileStorage, reportBytes + summary.pendingRenderBytes);

  const bytes = await renderReport(services, await readReportContent(database, source), control);
  return populateShareDirectory(services, async (directory) => {
    const fileName = `${buildExportName(database, source, i18n.t('report.fileNamePrefix'))}.pdf`;
    const path = `${directory}/${fileName}`;
    await writeChunks(fileStorage, path, bytes, control.signal);
    control.onProgress(1);
    return { path, fileName };
  });
};
