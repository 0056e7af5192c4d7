import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import { createPartWriter, ENTRY_OVERHEAD_BYTES } from '@/services/export/archive/createPartWriter';
import { writeInChunks } from '@/services/export/archive/writeInChunks';
import { buildExportName } from '@/services/export/buildExportName';
import { getScopeMissionId } from '@/services/export/exportQueries';
import { estimatePendingRenderBytes } from '@/services/export/summarizeExport';
import { formatBaseName } from '@/services/fileNames/fileNamePattern';
import { createProjectedFormatter } from '@/services/projection/projectedFormat';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { MAX_THUMBNAIL_BYTES } from '@/services/stamp/encodeThumbnail';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ExportScope, FileWrittenListener } from '@/types/export.types';
import type { EntryOutline, ReportFormat } from '@/types/report.types';
import type { TaskControl } from '@/types/task.types';
import { createNameAllocator } from '@/utils/createNameAllocator';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { loadReportFonts } from './layout/reportFonts';
import { readReportContent } from './readReportContent';
import { renderPointFile, renderVolume } from './renderReport';
import type { ReportJob } from './sections/reportContext.types';
import { MAX_VOLUME_FIGURE_COUNT, splitIntoVolumes } from './splitIntoVolumes';

/** A point's own file also holds the fonts and the logo. */
const TEXT_BYTES_PER_SHEET = { volumes: 10_000, pointFiles: 80_000, pointArchive: 80_000 };
/** The serialization of the last file takes the rest. */
const DRAWING_PROGRESS_FRACTION = 0.95;

interface ReportRequest {
  scope: ExportScope;
  format: ReportFormat;
  /** Receives each file once it is complete. */
  onFileWritten: FileWrittenListener;
}

/** Rendered on demand, so that one file is in memory at a time. */
interface ReportFile {
  baseName: string;
  renderBytes: () => Promise<Uint8Array>;
}

const listVolumeFiles = (job: ReportJob, reportName: string): ReportFile[] => {
  const volumes = splitIntoVolumes(job.content.outlines, MAX_VOLUME_FIGURE_COUNT);
  return volumes.map((_, volumeIndex) => ({
    baseName: volumes.length === 1 ? reportName : `${reportName}_vol${volumeIndex + 1}of${volumes.length}`,
    renderBytes: () => renderVolume(job, volumes, volumeIndex),
  }));
};

const listPointFiles = (job: ReportJob, reportName: string): ReportFile[] => {
  const { allocateName } = createNameAllocator();
  const formatName = (outline: EntryOutline): string =>
    outline.point
      ? formatBaseName('{pointName}_{missionName}', {
          pointName: outline.point.name,
          missionName: outline.mission.name,
        })
      : reportName;
  return job.content.outlines
    .filter(({ hasSheet }) => hasSheet)
    .map((outline) => ({
      baseName: allocateName(formatName(outline)),
      renderBytes: () => renderPointFile(job, outline),
    }));
};

const writePdfFile = async (
  { services, advanceProgress }: ReportJob,
  file: ReportFile,
  path: string,
): Promise<void> => {
  const bytes = await file.renderBytes();
  const output = services.fileStorage.openFileWriter(path);
  try {
    await writeInChunks(output, bytes, () => advanceProgress(0));
  } finally {
    output.close();
  }
};

const writeArchive = async (
  { services, advanceProgress }: ReportJob,
  { scope, onFileWritten }: ReportRequest,
  files: ReportFile[],
  basePath: string,
): Promise<void> => {
  const maxPartSizeBytes =
    readDeliverySettings(services.database, getScopeMissionId(scope)).maxPartSizeBytes ?? Infinity;
  const writer = createPartWriter(services, {
    basePath,
    maxPartSizeBytes,
    onFileWritten,
    yieldIfBusy: () => advanceProgress(0),
  });
  try {
    for (const { baseName, renderBytes } of files) {
      const bytes = await renderBytes();
      if (!writer.hasCapacity(bytes.length + ENTRY_OVERHEAD_BYTES)) await writer.endPart();
      await writer.addFile(`${baseName}.pdf`, bytes);
    }
    await writer.endLastPart();
  } finally {
    writer.closeOutput();
  }
};

/**
 * Writes the report's files to a share directory. A failure or a cancellation leaves no file. If no point has a sheet,
 * every format has the summary instead.
 */
export const createReport = async (services: Services, request: ReportRequest, control: TaskControl): Promise<void> => {
  const { database, fileStorage } = services;
  const { scope, format, onFileWritten } = request;
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const content = await readReportContent(database, scope, () => reportProgress(0));
  const sheetOutlines = content.outlines.filter(({ hasSheet }) => hasSheet);
  const reportBytes = sheetOutlines.reduce(
    (sum, { figureCount }) => sum + TEXT_BYTES_PER_SHEET[format] + figureCount * MAX_THUMBNAIL_BYTES,
    0,
  );
  await assertFreeSpace(fileStorage, reportBytes + estimatePendingRenderBytes(services, scope));

  const totalItemCount = content.outlines.reduce(
    (sum, outline) => sum + Number(outline.hasSheet) + outline.figureCount,
    0,
  );
  let drawnItemCount = 0;
  const job: ReportJob = {
    services,
    content,
    fonts: await loadReportFonts(services.readFont),
    labels: i18n.t('report.labels', { returnObjects: true }),
    statusLabels: i18n.t('missions.pointStatus', { returnObjects: true }),
    projectedFormatters: new Map(
      content.missions.map(({ mission }) => [mission.id, createProjectedFormatter(mission.crs)]),
    ),
    advanceProgress: (itemCount) => {
      drawnItemCount += itemCount;
      return reportProgress((DRAWING_PROGRESS_FRACTION * drawnItemCount) / Math.max(1, totalItemCount));
    },
  };
  const reportName = buildExportName(database, scope, i18n.t('report.fileNamePrefix'));
  const listFiles = format === 'volumes' || sheetOutlines.length === 0 ? listVolumeFiles : listPointFiles;
  const files = listFiles(job, reportName);

  await populateShareDirectory(services, async (directory) => {
    if (format === 'pointArchive') return writeArchive(job, request, files, `${directory}/${reportName}`);
    for (const file of files) {
      const path = `${directory}/${file.baseName}.pdf`;
      await writePdfFile(job, file, path);
      await onFileWritten(path);
    }
  });
  control.onProgress(1);
};
