import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { checkBackup } from '@/services/backup/checkBackup';
import { createBackup } from '@/services/backup/createBackup';
import { findBackups, releaseBackups, requireValidBackup } from '@/services/backup/findBackups';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { editPhoto } from '@/services/photos/editPhoto';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever, trashPhotos } from '@/services/photos/trash';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { applyRestorePlan } from '@/services/restore/applyRestorePlan';
import { getDefaultChoices, planRestore } from '@/services/restore/planRestore';
import { writeSetting } from '@/services/settings/storedSettings';
import { createTestServices } from './createTestServices';
import { listFilePaths } from './files';
import { createSavedPhoto, insertMission, insertTemplate } from './records';
import { createTaskControl } from './taskControls';

/** The tables that describe one database, and that a backup omits. */
const LOCAL_TABLE_NAMES = ['__drizzle_migrations', 'sqlite_sequence', 'replica', 'rowChanges'];

const STROKE = {
  color: 'red',
  width: 'thin',
  points: [
    [0.1, 0.2],
    [0.6, 0.4],
  ],
};

/** Adds a mission, a template, a rendered photo with all its content, a pending one and a trashed one. */
export const createSampleLibrary = async (services) => {
  const template = insertTemplate(services, { fields: [{ label: 'Hauteur', type: 'number' }] });
  const { mission, points } = insertMission(services, {
    points: [{ visited: true, importedAttributes: { Matériau: 'bois' } }, {}],
  });
  writeSetting(services.database, 'units', 'ft');
  const photo = await createSavedPhoto(services, {
    note: 'Hauban détendu "côté rue" 📍',
    hasVoiceNote: true,
    azimuth: { azimuthDeg: 247, azimuthRef: 'true' },
    pointId: points[0].id,
    templateId: template.id,
    templateInputs: { [template.fields[0].id]: '7,5' },
  });
  editPhoto(services.database, photo, { annotationStrokes: [STROKE] });
  const renderedPhoto = await services.renderQueue.ensureRendered(photo.id);
  await reservePhotoNames(services.database, [photo.id]);
  const pendingPhoto = await createSavedPhoto(services, { note: 'No fix', fix: null });
  const trashedPhoto = await createSavedPhoto(services, { note: 'Blurred' });
  trashPhotos(services, [trashedPhoto.id]);
  return { renderedPhoto, pendingPhoto, trashedPhoto, mission, points };
};

/** Returns a fresh installation that has the drive of `services` connected. */
export const createPhoneWithDrive = async (services) => {
  const phone = await createTestServices();
  phone.externalStorage.driveStorage = services.externalStorage.driveStorage;
  return phone;
};

export const backUpToDrive = async (services, { control = createTaskControl(), directory = undefined } = {}) =>
  createBackup(services, directory ?? (await services.externalStorage.pickDirectory()), control);

export const findDriveBackups = async (services, directory?) =>
  findBackups(services, directory ?? (await services.externalStorage.pickDirectory()), createTaskControl());

/** Returns the services of the next launch of a phone whose database file has been emptied, after recovery. */
export const relaunchWithEmptyDatabase = async (services) => {
  const { connection, database, runTransactionAsync } = await createFakeServiceAdapters();
  const relaunchedServices = await createTestServices({ ...services, connection, database, runTransactionAsync });
  await reconcileStorage(relaunchedServices);
  return relaunchedServices;
};

export const deletePhotos = (services, photoIds) => {
  trashPhotos(services, photoIds);
  deletePhotosForever(services, photoIds);
  return removeDeletedPhotos(services);
};

/** Runs `task` on the first of the drive's backups that `isSelected` accepts. */
const withDriveBackup = async (services, { isSelected = (_backup) => true }, task) => {
  const backups = await findDriveBackups(services);
  try {
    return await task(requireValidBackup(backups.find(isSelected)));
  } finally {
    releaseBackups(services, backups);
  }
};

export const checkDriveBackup = (services, options = {}) =>
  withDriveBackup(services, options, (backup) => checkBackup(services, backup, createTaskControl()));

export const planDriveRestore = (services, options = {}) =>
  withDriveBackup(services, options, (backup) => planRestore(services, backup, createTaskControl()));

/** Options: `includesDeleted`, `takesBackup` for every conflict, `control`, `isSelected`, and `onPlan` before it applies. */
export const restoreFromDrive = (services, options = {}) =>
  withDriveBackup(services, options, async (backup) => {
    const plan = await planRestore(services, backup, createTaskControl());
    const choices = getDefaultChoices(plan);
    if (options.includesDeleted) choices.groupKeys = plan.optionalGroups.map(({ groupKey }) => groupKey);
    if (options.takesBackup) choices.backupConflictKeys = plan.conflicts.map(({ conflictKey }) => conflictKey);
    options.onPlan?.(plan, choices);
    return applyRestorePlan(services, plan, choices, options.control ?? createTaskControl());
  });

/** Reads the tables from SQLite's catalogue, so that a table that the backup omits fails a comparison. */
export const readTables = ({ database }) =>
  Object.fromEntries(
    database
      .all("select name from sqlite_master where type = 'table'")
      .filter(({ name }) => !LOCAL_TABLE_NAMES.includes(name))
      .map(({ name }) => [name, database.all(`select * from ${name} order by 1, 2`)]),
  );

export const readPhoneContent = (services) => ({
  tables: readTables(services),
  files: Object.fromEntries(
    [...services.fileStorage.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  ),
});

/** Takes the path of a photo's file on the phone. */
export const findDrivePath = ({ externalStorage }, path) =>
  listFilePaths(externalStorage.driveStorage).find((drivePath) => drivePath.endsWith(path.replace(/^photos/, '')));

export const listIndexPaths = ({ externalStorage }) =>
  listFilePaths(externalStorage.driveStorage).filter((path) => path.endsWith('.sqlite'));

export const truncateFile = ({ files }, path) => files.set(path, files.get(path).subarray(0, 10));

/** Changes one byte, and keeps the size and the end of the file. */
export const corruptFile = ({ files }, path) => files.set(path, files.get(path).with(-5, files.get(path).at(-5) + 1));

/** Copies a backup that version 1 wrote to the drive of `services`. */
export const copyFixtureToDrive = ({ externalStorage }, fixtureName) => {
  const directory = `test/fixtures/formats/${fixtureName}`;
  for (const path of readdirSync(directory, { recursive: true })) {
    if (!statSync(`${directory}/${path}`).isFile()) continue;
    const bytes = new Uint8Array(readFileSync(`${directory}/${path}`));
    externalStorage.driveStorage.writeFile(`USB/${path.replaceAll('\\', '/')}`, bytes);
  }
};
