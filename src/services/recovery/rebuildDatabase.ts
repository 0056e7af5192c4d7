import { eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { photos, voiceNotes } from '@/services/database/schema';
import { insertSurvey } from '@/services/surveys/surveyRows';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { findRecoverableVoiceNote } from './findRecoverableFiles';
import { recoverPhotos } from './recoverPhotos';
import { salvageRows } from './salvageRows';

const DAMAGED_ROOT = 'damaged';
/** Exists from the user's consent until the rebuild is complete, so that a launch after a kill resumes it. */
const PENDING_DIRECTORY = `${DAMAGED_ROOT}/pending`;
const PENDING_PATH = `${PENDING_DIRECTORY}/jalon.db`;

/** Closes the app's database and moves it aside. The next start-up rebuilds it. */
export const quarantineDatabase = ({ moveDatabase }: ServiceAdapters): Promise<void> => moveDatabase(PENDING_PATH);

export const isRebuildPending = ({ fileStorage }: ServiceAdapters): boolean =>
  fileStorage.getFileSize(PENDING_PATH) !== null;

/** The first half of a rebuild. It precedes the migration, since the damaged file may be of an earlier version. */
export const salvageDatabase = async (
  { openDatabaseFile }: ServiceAdapters,
  database: Database,
  onProgress: TaskControl['onProgress'],
): Promise<void> => {
  const damagedFile = openDatabaseFile(PENDING_PATH);
  try {
    await salvageRows(database, damagedFile, createProgressReporter({ onProgress }));
  } finally {
    damagedFile.close();
  }
};

const repairSalvagedRows = (transaction: Database): void => {
  const missingSurveys = transaction.all<{ id: string; createdAt: number }>(sql`
    select surveyId as id, min(createdAt) as createdAt from photos
    where surveyId not in (select id from surveys) group by surveyId`);
  for (const survey of missingSurveys) {
    insertSurvey(transaction, { ...survey, state: 'saved', pointId: null, template: null, versionVector: {} });
  }
  transaction.run(
    sql`update surveys set state = 'saved' where state = 'open' and id not in (select surveyId from surveyDrafts)`,
  );
  // The rows that the salvage dropped were not deleted by the user, so a restore must bring them back.
  transaction.run(sql`delete from rowChanges where isDeleted`);
  transaction.run(sql`update missionPoints set isStale = true`);
};

const repairVoiceNotes = async (services: Services): Promise<void> => {
  const { database } = services;
  const hasNoVoiceRow = sql`voiceNoteId is not null and voiceNoteId not in (select id from voiceNotes)`;
  for (const photo of database.select().from(photos).where(hasNoVoiceRow).all()) {
    const voiceNote = await findRecoverableVoiceNote(services, photo);
    if (voiceNote)
      database
        .insert(voiceNotes)
        .values({ ...voiceNote, id: photo.voiceNoteId ?? voiceNote.id })
        .onConflictDoNothing()
        .run();
    else database.update(photos).set({ voiceNoteId: null }).where(eq(photos.id, photo.id)).run();
  }
};

/** The second half of a rebuild: it fills the gaps between the salvaged rows from the photo directories. */
export const completeRebuild = async (services: Services, onProgress: TaskControl['onProgress']): Promise<void> => {
  commitWrite(services, 'photos', repairSalvagedRows);
  await repairVoiceNotes(services);
  // Start-up maintenance tries again, and reports the failure, so one unreadable directory does not block the app.
  await Promise.allSettled([recoverPhotos(services, { onProgress })]);
  await services.fileStorage.moveDirectory(PENDING_DIRECTORY, `${DAMAGED_ROOT}/${createUuid()}`);
};
