import { lightFormat } from 'date-fns/lightFormat';
import { MAX_TOKEN_VALUE_LENGTH, transliterateFileName } from '@/services/fileNames/fileNamePattern';
import { findMission } from '@/services/missions/missionQueries';
import type { ExportScope } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { getScopeMissionId } from './exportQueries';

/** Returns `prefix_[mission_]YYYY-MM-DD_HHmmss`, the name of an archive or a report without its extension. */
export const buildExportName = (database: Database, scope: ExportScope, prefix: string): string => {
  const mission = findMission(database, getScopeMissionId(scope) ?? '');
  const missionName = transliterateFileName(mission?.name ?? '', MAX_TOKEN_VALUE_LENGTH);
  return [prefix, missionName, lightFormat(Date.now(), 'yyyy-MM-dd_HHmmss')].filter(Boolean).join('_');
};
