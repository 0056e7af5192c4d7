import {
  backUpToDrive,
  checkDriveBackup,
  corruptFile,
  createPhoneWithDrive,
  createSampleLibrary,
  findDrivePath,
  planDriveRestore,
  readPhoneContent,
  readTables,
  restoreFromDrive,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createTaskControl } from '@test/support/taskControls';
import { readBackupStatus } from '@/services/backup/backupStatus';
import { editPhoto } from '@/services/photos/editPhoto';
import { getDefaultChoices } from '@/services/restore/planRestore';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { planImageRemoval, removePhotoImages } from './freeUpSpace';
import { readStorageUsage } from './readStorageUsage';

let phone, drive, photo, missionId;

beforeEach(async () => {
  phone = await createTestServices();
  drive = phone.externalStorage.driveStorage;
  photo = (await createSampleLibrary(phone)).renderedPhoto;
  missionId = photo.missionId;
});

const planRemoval = async (id = missionId) =>
  planImageRemoval(phone, await phone.externalStorage.pickDirectory(), id, createTaskControl());

const freeUpMission = async () => removePhotoImages(phone, await planRemoval(), createTaskControl());

describe('the plan', () => {
  it('gives the size of the images and the unexported photos, with 40 MB free', async () => {
    phone.system.freeBytes = 40e6;

    expect(await planRemoval()).toMatchObject({
      photoIds: [photo.id],
      sizeBytes: photo.originalSize + photo.stampedSize,
      unexportedCount: 1,
    });
  });

  it.each([
    ['has an outdated stamp', () => editPhoto(phone.database, photo, { note: 'Edited' })],
    ['is being edited', () => openSurveyForm(phone, photo.surveyId)],
    ['has a damaged original', () => corruptFile(phone.fileStorage, photo.originalPath)],
    [
      'has a corrupt copy',
      () => backUpToDrive(phone).then(() => corruptFile(drive, findDrivePath(phone, photo.originalPath))),
    ],
  ])('skips a photo that %s', async (_name, preparePhoto) => {
    await preparePhoto();

    expect(await planRemoval()).toMatchObject({ photoIds: [], skippedCount: 1 });
  });

  it('is not applied to a photo that has changed since', async () => {
    const plan = await planRemoval();
    editPhoto(phone.database, photo, { note: 'Edited' });
    await removePhotoImages(phone, plan, createTaskControl());

    expect(phone.fileStorage.files.has(photo.originalPath)).toBe(true);
  });
});

describe('a freed photo', () => {
  let expectedContent;

  beforeEach(async () => {
    expectedContent = readPhoneContent(phone);
    await freeUpMission();
  });

  it('loses only its full-size images', () => {
    const removedPaths = Object.keys(expectedContent.files).filter((path) => !phone.fileStorage.files.has(path));

    expect(removedPaths).toEqual([photo.originalPath, photo.stampedPath]);
  });

  it('still counts as taken', () => {
    expect(readTables(phone).missionPoints).toEqual(expectedContent.tables.missionPoints);
  });

  it('is not counted in the size of its mission', async () => {
    expect((await readStorageUsage(phone)).missions).toMatchObject([
      { missionId: null, photoCount: 1, sizeBytes: photo.originalSize, freedCount: 0 },
      { missionName: 'Clermont nord', photoCount: 1, sizeBytes: 0, freedCount: 1 },
    ]);
  });

  it('says where its images are', async () => {
    await expect(phone.renderQueue.ensureRendered(photo.id)).rejects.toMatchObject({
      messageKey: 'photoFiles.freedError',
      messageValues: { location: expect.stringMatching(/^USB \/ Jalon-backup-/) },
    });
  });

  it('comes back with a restore', async () => {
    await backUpToDrive(phone);
    await restoreFromDrive(phone);

    expect(readPhoneContent(phone)).toEqual(expectedContent);
  });

  it.each([true, false])(
    'is selected for a restore only with its own mission, isOwnMission=%s',
    async (isOwnMission) => {
      const scope = { missionId: isOwnMission ? missionId : null };

      expect(getDefaultChoices(await planDriveRestore(phone), scope).groupKeys).toEqual(
        isOwnMission ? [`freed/${missionId}`] : [],
      );
    },
  );

  it('comes whole to a new phone', async () => {
    await backUpToDrive(phone);
    const newPhone = await createPhoneWithDrive(phone);
    await restoreFromDrive(newPhone);

    expect(readPhoneContent(newPhone)).toEqual(expectedContent);
  });

  it('stays freed on a new phone if the user leaves its images out', async () => {
    await backUpToDrive(phone);
    const newPhone = await createPhoneWithDrive(phone);
    await restoreFromDrive(newPhone, { onPlan: (_plan, choices) => (choices.groupKeys = []) });

    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(phone));
  });

  it.each([
    ['a check', checkDriveBackup],
    ['a restore', restoreFromDrive],
  ])('keeps later backups marked as damaged once %s has found its only copy corrupt', async (_name, readDrive) => {
    corruptFile(drive, findDrivePath(phone, photo.originalPath));
    await readDrive(phone);
    await backUpToDrive(phone);
    await backUpToDrive(phone);

    expect(await readBackupStatus(phone)).toMatchObject({ state: 'damaged' });
  });

  it('is reported as absent from a second drive, and not as damaged', async () => {
    drive.files.clear();

    expect(await backUpToDrive(phone)).toMatchObject({ absentImageCount: 1, damage: { fileCount: 0 } });
  });
});
