import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { loadBulkLibrary } from '@dev/sampleData/loadBulkLibrary';
import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  planDriveRestore,
  readPhoneContent,
  restoreFromDrive,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, insertTemplate, listPhotos } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { listTemplates } from '@/services/templates/templateQueries';
import { recordVisit } from '@/services/missions/pointVisits';
import { editPhoto } from '@/services/photos/editPhoto';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import { countPhotos, getPhoto } from '@/services/photos/photoQueries';
import { trashPhotos } from '@/services/photos/trash';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { hasRequiredChanges } from './restoreMessages';

let oldPhone, newPhone, library;

beforeEach(async () => {
  oldPhone = await createTestServices();
  library = await createSampleLibrary(oldPhone);
  await backUpToDrive(oldPhone);
  newPhone = await createPhoneWithDrive(oldPhone);
});

const transferToNewPhone = async () => {
  await backUpToDrive(oldPhone);
  await restoreFromDrive(newPhone);
};

describe('backup round trip', () => {
  it('gives identical rows and files on a fresh install', async () => {
    expect(await restoreFromDrive(newPhone)).toMatchObject({ addedPhotoCount: 3, damage: { fileCount: 0 } });
    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it('gives the state of the latest of several backups', async () => {
    editPhoto(oldPhone.database, library.renderedPhoto, { note: 'Repaired' });
    await oldPhone.renderQueue.ensureRendered(library.renderedPhoto.id);
    await transferToNewPhone();

    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it('preserves any note', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (note) => {
      const photo = await createSavedPhoto(oldPhone, { note });
      await transferToNewPhone();
      expect(getPhoto(newPhone.database, photo.id)).toEqual(photo);
    });
    await fc.assert(property, { numRuns: 8 });
  });

  it('keeps the edits and photos made since the backup', async () => {
    editPhoto(oldPhone.database, library.renderedPhoto, { note: 'Repaired' });
    await oldPhone.renderQueue.ensureRendered(library.renderedPhoto.id);
    await createSavedPhoto(oldPhone);
    recordVisit(oldPhone, library.points[1].id, 'done');
    const expectedContent = readPhoneContent(oldPhone);
    await restoreFromDrive(oldPhone);

    expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
  });

  it('gives a copy number to a template whose name is in use, and only once', async () => {
    insertTemplate(newPhone, { name: 'Pole survey' });
    await restoreFromDrive(newPhone);

    expect(listTemplates(newPhone.database).map(({ name }) => name)).toEqual(['Pole survey', 'Pole survey (2)']);
    expect(hasRequiredChanges(await planDriveRestore(newPhone))).toBe(false);
  });
});

describe('interruption', () => {
  it('keeps the batches before a cancellation, and completes when repeated', async () => {
    await loadBulkLibrary(oldPhone, 100);
    await backUpToDrive(oldPhone);
    const controller = new AbortController();
    const onProgress = () => countPhotos(newPhone.database) > 0 && controller.abort();
    await expect(restoreFromDrive(newPhone, { control: { signal: controller.signal, onProgress } })).rejects.toThrow(
      'cancelled',
    );

    expect(await restoreFromDrive(newPhone)).toMatchObject({ addedPhotoCount: 3 });
    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it('leaves neither a photo nor a file after a failed move', async () => {
    const { moveDirectory } = newPhone.fileStorage;
    jest
      .spyOn(newPhone.fileStorage, 'moveDirectory')
      .mockImplementationOnce(moveDirectory)
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(restoreFromDrive(newPhone)).rejects.toThrow('EIO');
    expect([...listPhotos(newPhone), ...listFilePaths(newPhone.fileStorage)]).toEqual([]);
  });

  it('stops if the drive is disconnected', async () => {
    const onPlan = () => newPhone.externalStorage.driveStorage.files.clear();

    await expect(restoreFromDrive(newPhone, { onPlan })).rejects.toMatchObject({
      messageKey: 'backup.errors.readFailed',
    });
    expect(listPhotos(newPhone)).toEqual([]);
  });

  it('writes nothing if the phone lacks space', async () => {
    newPhone.system.freeBytes = 20_000_100;
    const expectedContent = readPhoneContent(newPhone);

    await expect(restoreFromDrive(newPhone)).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
    expect(readPhoneContent(newPhone)).toEqual(expectedContent);
  });
});

describe('trash', () => {
  it('does not purge an expired photo at the next launch', async () => {
    const trashedAt = Date.now() - 31 * millisecondsInDay;
    oldPhone.database.update(photos).set({ trashedAt }).where(isPhotoTrashed).run();
    await transferToNewPhone();
    await reconcileStorage(newPhone);

    expect(getPhoto(newPhone.database, library.trashedPhoto.id).status).toBe('trashed');
  });

  it('reports a photo trashed since the backup and leaves it there', async () => {
    trashPhotos(oldPhone, [library.renderedPhoto.id]);
    const plan = await planDriveRestore(oldPhone);

    expect([plan.locallyTrashedCount, hasRequiredChanges(plan)]).toEqual([1, false]);
  });
});
