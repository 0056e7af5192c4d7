import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  relaunchWithEmptyDatabase,
  restoreFromDrive,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { recordVisit } from '@/services/missions/pointVisits';
import { editPhoto } from '@/services/photos/editPhoto';
import { readBackupStatus } from './backupStatus';

let phone, library;

beforeEach(async () => {
  phone = await createTestServices();
  library = await createSampleLibrary(phone);
  await backUpToDrive(phone);
});

afterEach(() => jest.restoreAllMocks());

it('stays current after a render, which changes no content', async () => {
  await phone.renderQueue.ensureRendered(library.pendingPhoto.id);

  expect(await readBackupStatus(phone)).toMatchObject({ state: 'current', lastBackup: { photoCount: 3 } });
});

it('counts an edited photo', async () => {
  editPhoto(phone.database, library.pendingPhoto, { note: 'Edited' });

  expect(await readBackupStatus(phone)).toMatchObject({ state: 'outdated', pendingPhotoCount: 1 });
});

it('counts a visit', async () => {
  recordVisit(phone, library.points[1].id, 'done');

  expect(await readBackupStatus(phone)).toMatchObject({ state: 'outdated', pendingChangeCount: 1 });
});

it('counts a photo taken after the clock was set back', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await createSavedPhoto(phone, { recordValues: { createdAt: 1000 } });

  expect(await readBackupStatus(phone)).toMatchObject({ pendingPhotoCount: 1, pendingChangeCount: 0 });
});

it('is current on a new phone just after a restore', async () => {
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone);

  expect(await readBackupStatus(newPhone)).toMatchObject({ state: 'current', lastBackup: { photoCount: 3 } });
});

it('counts the photos that a phone had before a restore', async () => {
  const newPhone = await createPhoneWithDrive(phone);
  await createSavedPhoto(newPhone);
  await restoreFromDrive(newPhone);

  expect(await readBackupStatus(newPhone)).toMatchObject({ state: 'outdated', pendingPhotoCount: 1 });
});

it('asks for a restore after the database has been emptied', async () => {
  expect(await readBackupStatus(await relaunchWithEmptyDatabase(phone))).toMatchObject({ state: 'rebuilt' });
});

it('shows a backup that version 1 recorded as outdated', async () => {
  const lastBackup = { createdAt: 1_799_000_000_000, location: 'USB', photoCount: 2 };
  await phone.preferences.setItem('lastBackup', JSON.stringify(lastBackup));

  expect(await readBackupStatus(phone)).toMatchObject({ state: 'outdated', lastBackup });
});
