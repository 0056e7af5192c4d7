import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import { countExportPhotos } from '@/services/export/exportQueries';
import { summarizeExport } from '@/services/export/summarizeExport';
import { MAX_TOKEN_VALUE_LENGTH } from '@/services/fileNames/fileNamePattern';
import { sanitizeFileName } from '@/services/fileNames/sanitizeFileName';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ExportSource } from '@/types/export.types';
import type { ReportContent, ReportFile } from '@/types/report.types';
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

const buildReportName = ({ title, isSelection, createdAt }: ReportContent): string => {
  const missionName = isSelection ? '' : sanitizeFileName(title, MAX_TOKEN_VALUE_LENGTH);
  const parts = [i18n.t('report.fileNamePrefix'), missionName, lightFormat(createdAt, 'yyyy-MM-dd_HHmmss')];
  return `${parts.filter(Boolean).join('_')}.pdf`;
};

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
): Promise<ReportFile> => {
  const { database, fileStorage } = services;
  assertReportPhotoCount(countExportPhotos(database, source));
  const summary = summarizeExport(services, { scope: source, includesOriginals: false });
  const reportBytes = summary.photoCount * MAX_IMAGE_BYTES + summary.pointCount * TEXT_BYTES_PER_POINT;
  assertFreeSpace(fileStorage, reportBytes + summary.pendingRenderBytes);

  const content = readReportContent(database, source);
  const bytes = await renderReport(services, content, control);
  return populateShareDirectory(services, async (directory) => {
    const fileName = buildReportName(content);
    const path = `${directory}/${fileName}`;
    await writeChunks(fileStorage, path, bytes, control.signal);
    control.onProgress(1);
    return { path, fileName };
  });
};
