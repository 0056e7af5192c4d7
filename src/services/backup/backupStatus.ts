import { eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { photos, replica } from '@/services/database/schema';
import { countPhotos } from '@/services/photos/photoQueries';
import type { BackupStatus, LastBackup } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';

// These are preferences and not rows, so that they survive the database and a restore never copies them.
const INSTALLATION_ID_KEY = 'installationId';
const LAST_BACKUP_KEY = 'lastBackup';
const RESTORED_DIRECTORIES_KEY = 'restoredDirectoryNames';

const INSTALLATION_ID_LENGTH = 8;

/** Creates the id on first use. */
export const ensureInstallationId = async ({ preferences }: Services): Promise<string> => {
  const storedId = await preferences.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;

  const installationId = createUuid().slice(0, INSTALLATION_ID_LENGTH);
  await preferences.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
};

export const readReplicaId = (database: Database): string | undefined => database.select().from(replica).all()[0]?.id;

/** Returns the names of the backup directories that this phone has restored, latest first. */
export const listRestoredDirectoryNames = async ({ preferences }: Services): Promise<string[]> =>
  JSON.parse((await preferences.getItem(RESTORED_DIRECTORIES_KEY)) ?? '[]') as string[];

export const addRestoredDirectoryName = async (services: Services, directoryName: string): Promise<void> => {
  const directoryNames = new Set([directoryName, ...(await listRestoredDirectoryNames(services))]);
  await services.preferences.setItem(RESTORED_DIRECTORIES_KEY, JSON.stringify([...directoryNames]));
};

export const readLastBackup = async ({ preferences }: Services): Promise<LastBackup | null> =>
  JSON.parse((await preferences.getItem(LAST_BACKUP_KEY)) ?? 'null') as LastBackup | null;

export const writeLastBackup = async ({ preferences, changes }: Services, lastBackup: LastBackup): Promise<void> => {
  await preferences.setItem(LAST_BACKUP_KEY, JSON.stringify(lastBackup));
  changes.emit('backups');
};

type PendingCounts = Pick<BackupStatus, 'pendingPhotoCount' | 'pendingChangeCount'>;

/** A survey is not counted again if one of its photos is. */
const countChangesSince = (database: Database, revision: number): PendingCounts => {
  const isPhotoChange = sql`(change.tableName = 'photos' and not change.isDeleted)`;
  const hasChangedPhoto = sql`change.tableName = 'surveys' and exists (
    select 1 from photos cross join rowChanges photoChange on photoChange.tableName = 'photos' and photoChange.rowKey = photos.id
    where surveyId = change.rowKey and +photoChange.revision > ${revision})`;
  const [counts = { pendingPhotoCount: 0, pendingChangeCount: 0 }] = database.all<PendingCounts>(sql`
    select count(*) filter (where ${isPhotoChange}) as pendingPhotoCount,
      count(*) filter (where not ${isPhotoChange} and not (${hasChangedPhoto})) as pendingChangeCount
    from rowChanges change where change.revision > ${revision}`);
  return counts;
};

/** Compares revisions, so that a change of the clock hides nothing. */
export const readBackupStatus = async (services: Services): Promise<BackupStatus> => {
  const { database } = services;
  const lastBackup = await readLastBackup(services);
  if (lastBackup?.revision === undefined || lastBackup.replicaId !== readReplicaId(database)) {
    const unknownState = lastBackup?.replicaId === undefined ? 'outdated' : 'rebuilt';
    return {
      state: lastBackup ? unknownState : 'none',
      lastBackup,
      pendingPhotoCount: lastBackup ? 0 : countPhotos(database, eq(photos.status, 'active')),
      pendingChangeCount: 0,
    };
  }

  const counts = countChangesSince(database, lastBackup.revision);
  const state = counts.pendingPhotoCount + counts.pendingChangeCount > 0 ? 'outdated' : 'current';
  return { state: lastBackup.damagedFileCount ? 'damaged' : state, lastBackup, ...counts };
};
