import type { Services } from '@/services/createServices';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ExportScope } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { reservePhotoEntries } from './archive/reservePhotoEntries';
import { buildExportName } from './buildExportName';
import { readExportContent } from './readExportContent';
import { buildSheetTables } from './tables/buildSheetTables';
import { indexContent, readTableContext } from './tables/tableContext';
import { listSheets, writeWorkbook } from './workbook/writeWorkbook';

/**
 * Writes the workbook of a scope that has a point or a photo to a share directory, and resolves to its path. Its links
 * are those of the scope's archive. No photo is rendered or marked.
 */
export const createWorkbookFile = async (
  services: Services,
  scope: ExportScope,
  control: TaskControl,
): Promise<string> => {
  const { database, fileStorage } = services;
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const content = await readExportContent(database, scope, () => reportProgress(0.1));
  const entries = await reservePhotoEntries(database, content, false, () => reportProgress(0.3));
  const context = await readTableContext(database, indexContent(database, content), entries, () => reportProgress(0.4));
  const tables = await buildSheetTables(context, () => reportProgress(0.5));
  const bytes = await writeWorkbook(listSheets(tables), () => reportProgress(0.6));
  await assertFreeSpace(fileStorage, bytes.length);

  return populateShareDirectory(services, async (directory) => {
    const path = `${directory}/${buildExportName(database, scope, 'Jalon')}.xlsx`;
    fileStorage.writeFile(path, bytes);
    await reportProgress(1);
    return path;
  });
};
