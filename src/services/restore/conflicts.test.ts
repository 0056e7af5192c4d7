import {
  backUpToDrive,
  createPhoneWithDrive,
  planDriveRestore,
  readPhoneContent,
  restoreFromDrive,
} from '@test/support/backup';
import { createSurveyJob, surveyPoint } from '@test/support/surveys';
import { photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { getPhoto } from '@/services/photos/photoQueries';
import { hasRequiredChanges } from './restoreMessages';

let phoneA, phoneB, pointIds, photo;

const transferToB = (options) => backUpToDrive(phoneA).then(() => restoreFromDrive(phoneB, options));
const planTransferToB = () => backUpToDrive(phoneA).then(() => planDriveRestore(phoneB));

beforeEach(async () => {
  ({ services: phoneA, pointIds } = await createSurveyJob());
  const { photoIds } = await surveyPoint(phoneA, pointIds[0], { Height: '7' }, 1);
  photo = getPhoto(phoneA.database, photoIds[0]);
  phoneB = await createPhoneWithDrive(phoneA);
  await transferToB();
  editPhoto(phoneA.database, photo, { note: 'From A' });
  editPhoto(phoneB.database, photo, { note: 'From B' });
  for (const { renderQueue } of [phoneA, phoneB]) await renderQueue.ensureRendered(photo.id);
});

describe('changes on both phones', () => {
  it('are listed with the values that differ', async () => {
    await surveyPoint(phoneA, pointIds[0], { Height: '8' }, 1);
    await surveyPoint(phoneB, pointIds[0], { Height: '9' }, 1);

    expect((await planTransferToB()).conflicts).toMatchObject([
      { phoneDetails: ['Height: 9'], backupDetails: ['Height: 8'] },
      { phoneDetails: ['Note: From B'], backupDetails: ['Note: From A'] },
    ]);
  });

  it('are no conflict if they are the same', async () => {
    editPhoto(phoneB.database, photo, { note: 'From A' });

    expect((await planTransferToB()).conflicts).toEqual([]);
  });

  it('conflict if the versions are equal, as on two migrated copies', async () => {
    for (const { database } of [phoneA, phoneB])
      database
        .update(photos)
        .set({ versionVector: { created: 1 } })
        .run();

    expect((await planTransferToB()).conflicts).toHaveLength(1);
  });

  describe.each([
    [false, 'From B'],
    [true, 'From A'],
  ])('with takesBackup=%s', (takesBackup, note) => {
    it('keep the chosen note with its files', async () => {
      const { files } = readPhoneContent(takesBackup ? phoneA : phoneB);
      await transferToB({ takesBackup });

      expect(await phoneB.renderQueue.ensureRendered(photo.id)).toMatchObject({ note });
      expect(readPhoneContent(phoneB).files).toEqual(files);
    });

    it('are not asked again', async () => {
      await transferToB({ takesBackup });

      expect(hasRequiredChanges(await planTransferToB())).toBe(false);
    });

    it('reach the first phone as an update', async () => {
      await transferToB({ takesBackup });
      await backUpToDrive(phoneB);

      expect(await restoreFromDrive(phoneA)).toMatchObject({ updatedRowCount: 1 });
      expect(getPhoto(phoneA.database, photo.id).note).toBe(note);
    });
  });
});
