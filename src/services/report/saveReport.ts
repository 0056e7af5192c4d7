import type { Services } from '@/services/createServices';
import { saveArchive } from '@/services/export/saveArchive';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { ReportFile } from '@/types/report.types';
import { UserFacingError } from '@/utils/errors';

/** Moves `report` into `directory` like an archive, but explains a failed copy in terms of the report. */
export const saveReport = async (
  services: Services,
  report: ReportFile,
  directory: ExternalDirectory,
  signal: AbortSignal,
): Promise<string> => {
  try {
    return await saveArchive(services, { ...report, photos: [] }, directory, signal);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    throw new UserFacingError(error.message, 'report.saveFailed', error.messageValues);
  }
};
