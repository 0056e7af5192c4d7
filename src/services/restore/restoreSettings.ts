import { sql } from 'drizzle-orm';
import { buildRowPairs, buildSourceFilter, copyRows, selectValues } from '@/services/backupIndex/mergeSql';
import type { Services } from '@/services/createServices';
import { DEFAULT_SETTINGS, LOGO_KEY, readSettings } from '@/services/settings/storedSettings';
import type { AppSettings } from '@/types/appSettings.types';
import type { Database } from '@/types/storage.types';

const SETTING_KEYS = [...Object.keys(DEFAULT_SETTINGS), LOGO_KEY];

/** A setting is restored unless the user has set it on this phone. */
export const listRestorableSettings = (database: Database): string[] => {
  const wouldPurgeTrash = sql`source.key = 'retentionDays' and source.value ->> '$' < ${DEFAULT_SETTINGS.retentionDays}
    and exists (select 1 from main.photos where status = 'trashed')`;
  return selectValues(
    database,
    sql`select source.key as value from ${buildRowPairs('backup', 'appSettings')}
      where target.key is null and ${buildSourceFilter('key', SETTING_KEYS)} and not (${wouldPurgeTrash})`,
  );
};

export const restoreSettings = (database: Database): void =>
  copyRows(database, 'backup', 'appSettings', buildSourceFilter('key', listRestorableSettings(database)));

/** For the store's copy. A restore that fails or is cancelled may have changed the settings too. */
export const readRestoredSettings = ({ database }: Services): AppSettings => readSettings(database);
