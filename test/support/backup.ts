import { readdirSync, readFileSync, statSync } from 'node:fs';
import { applyRestorePlan } from '@/services/backup/applyRestorePlan';
import { createBackup } from '@/services/backup/createBackup';
import { findBackups, requireValidBackup } from '@/services/backup/findBackups';
import { planRestore } from '@/services/backup/planRestore';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { editPhoto } from '@/services/photos/editPhoto';
import { trashPhotos } from '@/services/photos/trash';
import { writeSetting } from '@/services/settings/storedSettings';
import { createTestServices } from './createTestServices';
import { listFilePaths } from './files';
import { createSavedPhoto, insertMission, insertTemplate } from './records';
import { createTaskControl } from './taskControls';

const FIXTURE_DIRECTORY = 'test/fixtures/formats/backup-v1';
const STROKE = {
  color: 'red',
  width: 'thin',
  points: [
    [0.1, 0.2],
    [0.6, 0.4],
  ],
};

/** Fills every table but `photoDrafts`: a rendered photo with all its content, a pending one and a trashed one. */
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

/** Plans the restore of the drive's newest backup. */
export const planDriveRestore = async (services) =>
  planRestore(services, requireValidBackup((await findDriveBackups(services))[0]), createTaskControl());

export const restoreFromDrive = async (services, { control = createTaskControl(), plan = undefined } = {}) =>
  applyRestorePlan(services, plan ?? (await planDriveRestore(services)), control);

/** Reads the tables from SQLite's catalogue, so that a table that the backup omits fails a comparison. */
export const readPhoneContent = ({ connection, fileStorage }) => {
  const [{ values: tableNames }] = connection.exec(
    "select name from sqlite_master where type = 'table' and name <> '__drizzle_migrations'",
  );
  return {
    tables: Object.fromEntries(tableNames.map(([name]) => [name, connection.exec(`select * from ${name} order by 1`)])),
    files: Object.fromEntries(
      [...fileStorage.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
  };
};

/** Takes the path of a photo's file on the phone, or the name of a manifest. */
export const findDrivePath = ({ externalStorage }, path) =>
  listFilePaths(externalStorage.driveStorage).find((drivePath) => drivePath.endsWith(path.replace(/^photos/, '')));

export const truncateFile = ({ files }, path) => files.set(path, files.get(path).subarray(0, 10));

/** Returns the files of the version 1 fixture as `[drivePath, bytes]` pairs. */
export const readBackupFixture = () =>
  readdirSync(FIXTURE_DIRECTORY, { recursive: true })
    .filter((path) => statSync(`${FIXTURE_DIRECTORY}/${path}`).isFile())
    .map((path) => [`USB/${path.replaceAll('\\', '/')}`, new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${path}`))]);
