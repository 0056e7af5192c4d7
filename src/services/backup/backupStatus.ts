import { and, eq, gt } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { countPhotos } from '@/services/photos/photoQueries';
import type { BackupStatus, LastBackup } from '@/types/backup.types';

// These are preferences and not rows, so that a restore never gives a phone the identity or the history of another.
const INSTALLATION_ID_KEY = 'installationId';
const LAST_BACKUP_KEY = 'lastBackup';

const INSTALLATION_ID_LENGTH = 8;

/** Creates the id on first use. */
export const getInstallationId = async ({ preferences }: Services): Promise<string> => {
  const storedId = await preferences.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;

  const installationId = createUuid().slice(0, INSTALLATION_ID_LENGTH);
  await preferences.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
};

export const writeLastBackup = async ({ preferences, changes }: Services, lastBackup: LastBackup): Promise<void> => {
  await preferences.setItem(LAST_BACKUP_KEY, JSON.stringify(lastBackup));
  changes.emit('backups');
};

export const readBackupStatus = async ({ preferences, database }: Services): Promise<BackupStatus> => {
  const storedBackup = await preferences.getItem(LAST_BACKUP_KEY);
  const lastBackup = storedBackup === null ? null : (JSON.parse(storedBackup) as LastBackup);
  const isNewPhoto = and(eq(photos.status, 'active'), gt(photos.createdAt, lastBackup?.createdAt ?? 0));
  return { lastBackup, newPhotoCount: countPhotos(database, isNewPhoto) };
};
