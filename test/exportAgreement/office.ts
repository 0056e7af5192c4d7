import { reservePhotoEntries } from '@/services/export/archive/reservePhotoEntries';
import { listFileChanges } from '@/services/export/deliveredFiles';
import { markExported } from '@/services/export/exportMarks';
import { readExportContent } from '@/services/export/readExportContent';
import { isExportEmpty, summarizeExport } from '@/services/export/summarizeExport';
import { buildSheetTables } from '@/services/export/tables/buildSheetTables';
import { listTableFiles } from '@/services/export/tables/listTableFiles';
import { indexContent, readTableContext } from '@/services/export/tables/tableContext';
import { createArchive, parseCsvRecords, readArchiveEntries } from '../support/archives';

const exportZip = async (services, scope) => {
  const archive = await createArchive(services, { scope });
  return { archive, files: await readArchiveEntries(await services.fileStorage.readFile(archive.paths[0])) };
};

/** The steps of an export that give its CSV files. Rendering the photos and writing the rest takes most of its time. */
const exportCsvFiles = async ({ database }, scope) => {
  const yieldIfBusy = async () => {};
  const content = await readExportContent(database, scope, yieldIfBusy);
  const entries = await reservePhotoEntries(database, content, false, yieldIfBusy);
  const archive = { scope, content, entries, checksumsByPath: new Map() };
  const changes = await listFileChanges(database, archive, yieldIfBusy);
  const context = await readTableContext(database, indexContent(database, content), entries, yieldIfBusy);
  const files = {};
  for (const { path, createContent } of listTableFiles(
    context,
    await buildSheetTables(context, yieldIfBusy),
    changes,
  )) {
    if (path.endsWith('.csv')) files[path] = Buffer.from(await createContent(yieldIfBusy));
  }
  return { archive: { ...archive, changes }, files };
};

/** Resolves to the export's result and the records of its tables. */
export const exportScope = async ({ services, writesZip }, scope) => {
  const { archive, files } = await (writesZip ? exportZip : exportCsvFiles)(services, scope);
  const [points, surveys, photos, changes] = ['points', 'surveys', 'photos', 'changes'].map((name) =>
    parseCsvRecords(files[`${name}.csv`] ?? ''),
  );
  return { archive, points, surveys, photos, changes };
};

/** Sends `scope` unless the Export screen finds it empty, and applies it to the records that `job.office` holds. */
export const deliverScope = async (job, scope) => {
  const { services, office } = job;
  const summary = await summarizeExport(services, scope);
  if (isExportEmpty(summary)) return;
  const { archive, points, photos, changes } = await exportScope(job, scope);
  await markExported(services, archive);
  expect(summary).toMatchObject({ photoCount: photos.length, pointCount: points.length });

  const replacedPaths = [...changes, ...photos].map(({ File }) => File);
  office.photos = [...office.photos.filter(({ File }) => !replacedPaths.includes(File)), ...photos];
  if (points.length > 0) office.points = points;
};
