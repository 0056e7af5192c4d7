import { sql, type SQL } from 'drizzle-orm';
import { getVersionedTable } from '@/services/backupIndex/backupTables';
import { buildRowPairs, buildRowRelation, copyRows } from '@/services/backupIndex/mergeSql';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { selectValues } from '@/services/database/selectValues';
import { DEFAULT_SETTINGS, LOGO_KEY, readSettings } from '@/services/settings/storedSettings';
import type { AppSettings } from '@/types/appSettings.types';
import type { Database } from '@/types/storage.types';

const SETTING_KEYS = [...Object.keys(DEFAULT_SETTINGS), LOGO_KEY];

/** A row without any replica's entry, such as a migrated one, may have been set on this phone. */
const IS_SET_ELSEWHERE = sql`json_remove(target.versionVector, '$.created') <> '{}'
  and target.versionVector ->> (select id from main.replica) is null`;

/** The backup can be a colleague's, whose name must not replace the surveyor's. */
const IS_UPDATED = sql`${IS_SET_ELSEWHERE} and source.key <> 'surveyorName' and source.value <> target.value
  and ${buildRowRelation(getVersionedTable('appSettings'))} = 'newer'`;

/** Returns the keys of the settings that a restore copies. A setting that the user has set on this phone is kept. */
export const listRestorableSettings = (database: Database): { addedKeys: string[]; updatedKeys: string[] } => {
  const wouldPurgeTrash = sql`source.key = 'retentionDays' and source.value ->> '$' < ${readSettings(database).retentionDays}
    and exists (select 1 from main.photos where status = 'trashed')`;
  const listKeys = (condition: SQL): string[] =>
    selectValues(
      database,
      sql`select source.key as value from ${buildRowPairs('backup', 'appSettings')}
        where ${condition} and ${isInList(sql`source.key`, SETTING_KEYS)} and not (${wouldPurgeTrash})`,
    );
  return { addedKeys: listKeys(sql`target.key is null`), updatedKeys: listKeys(IS_UPDATED) };
};

/** Returns the number of settings that it has updated. */
export const restoreSettings = (database: Database): number => {
  const { addedKeys, updatedKeys } = listRestorableSettings(database);
  copyRows(database, 'backup', 'appSettings', isInList(sql`source.key`, [...addedKeys, ...updatedKeys]));
  return updatedKeys.length;
};

/** For the store's copy. A restore that fails or is cancelled may have changed the settings too. */
export const readRestoredSettings = ({ database }: Services): AppSettings => readSettings(database);
