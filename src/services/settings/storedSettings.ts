import { ne, sql } from 'drizzle-orm';
import { appSettings } from '@/services/database/schema';
import type { AppSettings } from '@/types/appSettings.types';
import type { Database } from '@/types/storage.types';

/** The logo is a row of `appSettings`, so that backups have it. It is too large to read with the other rows. */
export const LOGO_KEY = 'logo';

type StoredSettings = AppSettings & { [LOGO_KEY]: string };

export const DEFAULT_SETTINGS: AppSettings = {
  language: 'system',
  coordFormat: 'dd',
  units: 'm',
  stampPosition: 'bottom',
  retentionDays: 30,
  azimuthRef: 'true',
  fileNamePattern: '{pointName}_{photoIndex}_{photoStep}_{date}',
  hasPointDirectories: false,
  includesOriginals: false,
  maxLongSidePx: null,
  maxFileSizeBytes: null,
  maxPartSizeBytes: null,
  stampExtras: [],
  surveyorName: '',
  companyName: '',
};

export const readSettings = (database: Database): AppSettings => {
  const rows = database.select().from(appSettings).where(ne(appSettings.key, LOGO_KEY)).all();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
};

export const writeSetting = <Key extends keyof StoredSettings>(
  database: Database,
  key: Key,
  value: StoredSettings[Key],
): void => {
  // Drizzle would bind a null `value` as SQL NULL, which the column rejects.
  const json = sql`${JSON.stringify(value)}`;
  // A restore reads the replica's entry as "set on this phone". The triggers add it only at an update.
  const versionVector = sql`(select json_object('created', 1, id, 0) from replica)`;
  database
    .insert(appSettings)
    .values({ key, value: json, versionVector })
    .onConflictDoUpdate({ target: appSettings.key, set: { value: json } })
    .run();
};
