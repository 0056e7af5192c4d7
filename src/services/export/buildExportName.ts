import { lightFormat } from 'date-fns/lightFormat';
import { MAX_TOKEN_VALUE_LENGTH } from '@/services/fileNames/fileNamePattern';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import type { ExportScope } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { listExportMissions } from './exportQueries';

/** Returns `prefix_[mission_]YYYY-MM-DD_HHmmss`, the name of an archive or a report without its extension. */
export const buildExportName = (database: Database, scope: ExportScope, prefix: string): string => {
  const [mission] = scope.kind === 'mission' ? listExportMissions(database, scope) : [];
  const missionName = sanitizeFileName(mission?.name ?? '', MAX_TOKEN_VALUE_LENGTH);
  return [prefix, missionName, lightFormat(Date.now(), 'yyyy-MM-dd_HHmmss')].filter(Boolean).join('_');
};
