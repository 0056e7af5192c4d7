import type { Services } from '@/services/createServices';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ExportResult, ExportScope, FileWrittenListener, PhotoEntry } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS, type ProgressReporter } from '@/utils/createProgressReporter';
import { CancellationError } from '@/utils/errors';
import { archivePhotos, measureEntry } from './archive/archivePhotos';
import { archiveTableFile } from './archive/archiveTableFile';
import { createPartWriter } from './archive/createPartWriter';
import { inspectPhotoFiles } from './archive/inspectPhotoFiles';
import { reservePhotoEntries } from './archive/reservePhotoEntries';
import { buildExportName } from './buildExportName';
import { listFileChanges } from './deliveredFiles';
import { getScopeMissionId } from './exportQueries';
import { readExportContent } from './readExportContent';
import { estimatePendingRenderBytes, estimateTableBytes } from './summarizeExport';
import { buildSheetTables } from './tables/buildSheetTables';
import { listTableFiles, MAX_TABLE_FILE_COUNT } from './tables/listTableFiles';
import { indexContent, readTableContext, type ContentIndex } from './tables/tableContext';

// The fractions of the progress at which two of the phases end.
const INSPECTION_END = 0.2;
const PHOTOS_END = 0.9;

interface ArchiveRequest {
  scope: ExportScope;
  /** Receives each ZIP file once it is complete. */
  onFileWritten: FileWrittenListener;
  /** True if `onFileWritten` takes each file off the phone. */
  movesFiles: boolean;
  /** Asks whether to go on despite the problems of `entries`: before writing, and again if reading reveals more. */
  confirmProblems: (entries: PhotoEntry[]) => Promise<boolean>;
}

interface ArchivePlan {
  index: ContentIndex;
  entries: PhotoEntry[];
  sizeBytes: number;
  maxPartSizeBytes: number;
}

// The receiving app reads a shared archive after the share sheet closes, so it is kept until the next export.
const previousDirectories = new WeakMap<Services, string>();

const assertProblemsAccepted = async ({ confirmProblems }: ArchiveRequest, entries: PhotoEntry[]): Promise<void> => {
  const problemEntries = entries.filter(({ problems }) => problems.length > 0);
  if (problemEntries.length > 0 && !(await confirmProblems(problemEntries))) throw new CancellationError();
};

const planArchive = async (
  services: Services,
  scope: ExportScope,
  reportProgress: ProgressReporter,
): Promise<ArchivePlan> => {
  const yieldIfBusy = (): Promise<void> => reportProgress(0);
  const { includesOriginals, maxPartSizeBytes } = readDeliverySettings(services.database, getScopeMissionId(scope));
  const content = await readExportContent(services.database, scope, yieldIfBusy);
  const namedEntries = await reservePhotoEntries(services.database, content, includesOriginals, yieldIfBusy);
  const entries: PhotoEntry[] = [];
  let sizeBytes = estimateTableBytes(content.photos.length, content.points.length);
  for (const entry of namedEntries) {
    const inspectedEntry = await inspectPhotoFiles(services, entry);
    entries.push(inspectedEntry);
    sizeBytes += measureEntry(services, inspectedEntry);
    await reportProgress((INSPECTION_END * entries.length) / namedEntries.length);
  }
  return {
    index: indexContent(services.database, content),
    entries,
    sizeBytes,
    maxPartSizeBytes: maxPartSizeBytes ?? Infinity,
  };
};

const writeArchive = async (
  services: Services,
  request: ArchiveRequest,
  plan: ArchivePlan & { basePath: string },
  reportProgress: ProgressReporter,
): Promise<ExportResult> => {
  let progress = INSPECTION_END;
  const yieldIfBusy = (): Promise<void> => reportProgress(progress);
  const reportPhotoProgress: ProgressReporter = (fraction) => {
    progress = INSPECTION_END + fraction * (PHOTOS_END - INSPECTION_END);
    return yieldIfBusy();
  };
  const writer = createPartWriter(services, { ...plan, onFileWritten: request.onFileWritten, yieldIfBusy });
  try {
    const entries = await archivePhotos(services, writer, plan, reportPhotoProgress);
    await assertProblemsAccepted(
      request,
      entries.filter(({ problems }, index) => problems !== plan.entries[index]?.problems),
    );

    const { checksumsByPath } = writer;
    const archive = { scope: request.scope, content: plan.index.content, entries, checksumsByPath };
    const changes = await listFileChanges(services.database, archive, yieldIfBusy);
    const context = await readTableContext(services.database, plan.index, entries, yieldIfBusy);
    const tables = await buildSheetTables(context, yieldIfBusy);
    for (const file of listTableFiles(context, tables, changes)) {
      await archiveTableFile(writer, file, yieldIfBusy);
      progress += (1 - PHOTOS_END) / MAX_TABLE_FILE_COUNT;
    }
    await writer.endLastPart();
    return { ...archive, changes };
  } finally {
    writer.closeOutput();
  }
};

/** Writes the ZIP files to a share directory, replacing this launch's previous ones. A failure leaves no file. */
export const createExportArchive = async (
  services: Services,
  request: ArchiveRequest,
  control: TaskControl,
): Promise<ExportResult> => {
  const { database, fileStorage } = services;
  const previousDirectory = previousDirectories.get(services);
  if (previousDirectory !== undefined) fileStorage.deleteDirectory(previousDirectory);

  await assertFreeSpace(fileStorage, estimatePendingRenderBytes(services, request.scope));
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const plan = await planArchive(services, request.scope, reportProgress);
  const peakBytes = request.movesFiles ? Math.min(plan.sizeBytes, plan.maxPartSizeBytes) : plan.sizeBytes;
  await assertFreeSpace(fileStorage, peakBytes, 'exporting.notEnoughSpace');
  await assertProblemsAccepted(request, plan.entries);

  return populateShareDirectory(services, (directory) => {
    previousDirectories.set(services, directory);
    const basePath = `${directory}/${buildExportName(database, request.scope, 'Jalon')}`;
    return writeArchive(services, request, { ...plan, basePath }, reportProgress);
  });
};
