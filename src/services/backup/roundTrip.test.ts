import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  planDriveRestore,
  readBackupFixture,
  readPhoneContent,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertTemplate, listPhotos } from '@test/support/records';
import { createCancellingControl } from '@test/support/taskControls';
import { missionPoints, missions, photos } from '@/services/database/schema';
import { hasDrafts } from '@/services/drafts/draftQueries';
import { autosaveForm, openDraft } from '@/services/drafts/editDraft';
import { editPhoto } from '@/services/photos/editPhoto';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { JOB_DEBOUNCE_MS, startBackgroundJobs } from '@/services/photos/startBackgroundJobs';
import { deletePhotosForever, trashPhotos } from '@/services/photos/trash';
import { readSettings, writeSetting } from '@/services/settings/storedSettings';
import { listTemplates } from '@/services/templates/templateQueries';

let oldPhone, newPhone, library;

beforeEach(async () => {
  oldPhone = await createTestServices();
  library = await createSampleLibrary(oldPhone);
  await backUpToDrive(oldPhone);
  newPhone = await createPhoneWithDrive(oldPhone);
});

describe('backup round trip', () => {
  it('gives identical rows and files on a fresh install', async () => {
    expect(await restoreFromDrive(newPhone)).toEqual({ photoCount: 3, damagedFiles: [] });

    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it('gives the state of the latest of several backups', async () => {
    editPhoto(oldPhone.database, library.renderedPhoto, { note: 'Repaired' });
    await oldPhone.renderQueue.ensureRendered(library.renderedPhoto.id);
    await backUpToDrive(oldPhone);

    await restoreFromDrive(newPhone);

    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it('preserves any note', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (note) => {
      const photo = await createSavedPhoto(oldPhone, { note });
      await backUpToDrive(oldPhone);
      await restoreFromDrive(newPhone);
      expect(getPhoto(newPhone.database, photo.id)).toEqual(photo);
    });

    await fc.assert(property, { numRuns: 15 });
  });

  it('restores a backup in format version 1', async () => {
    const phone = await createTestServices();
    readBackupFixture().forEach(([path, bytes]) => phone.externalStorage.driveStorage.writeFile(path, bytes));

    expect(await restoreFromDrive(phone)).toEqual({ photoCount: 3, damagedFiles: [] });

    const [photo] = listPhotos(phone);
    expect(photo).toMatchObject({ note: 'Hauban détendu "côté rue" 📍', pointName: 'P-001', azimuthDeg: 247 });
    expect(await phone.computeSha256(await phone.fileStorage.readFile(photo.stampedPath))).toBe(photo.stampedSha256);
    expect(findVoiceNote(phone.database, photo.id).durationSec).toBe(18);
  });

  describe('interruption', () => {
    it.each([1, 2, 3])('completes when repeated after a cancellation at photo %i', async (photoCount) => {
      const control = createCancellingControl(photoCount);
      await expect(restoreFromDrive(newPhone, { control })).rejects.toThrow('cancelled');

      expect(await restoreFromDrive(newPhone)).toMatchObject({ photoCount: 3 - photoCount });
      expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
    });

    it('is not disturbed by a background job that starts while a directory moves', async () => {
      const { moveDirectory } = newPhone.fileStorage;
      jest.spyOn(newPhone.fileStorage, 'moveDirectory').mockImplementationOnce(async (sourcePath, targetPath) => {
        await moveDirectory(sourcePath, targetPath);
        await jest.advanceTimersByTimeAsync(2 * JOB_DEBOUNCE_MS);
      });
      jest.useFakeTimers();
      const stopProcessing = startBackgroundJobs(newPhone);

      await restoreFromDrive(newPhone).finally(stopProcessing).finally(jest.useRealTimers);

      expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
    });

    it('shows no photo without files after a failed move', async () => {
      jest.spyOn(newPhone.fileStorage, 'moveDirectory').mockRejectedValueOnce(new Error('I/O error'));

      await expect(restoreFromDrive(newPhone)).rejects.toThrow('I/O error');

      expect(listPhotos(newPhone)).toMatchObject([{ status: 'deleted' }]);
    });
  });

  describe('merge', () => {
    it('keeps the edits and photos made since the backup', async () => {
      editPhoto(oldPhone.database, library.renderedPhoto, { note: 'Repaired' });
      await oldPhone.renderQueue.ensureRendered(library.renderedPhoto.id);
      await createSavedPhoto(oldPhone);
      oldPhone.database.update(missionPoints).set({ visited: true }).run();
      const expectedContent = readPhoneContent(oldPhone);

      await restoreFromDrive(oldPhone);

      expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
    });

    it('repairs an original that was truncated on the phone before the latest backup', async () => {
      const expectedContent = readPhoneContent(oldPhone);
      truncateFile(oldPhone.fileStorage, library.renderedPhoto.originalPath);
      await backUpToDrive(oldPhone);

      await restoreFromDrive(oldPhone);

      expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
    });

    it.each([false, true])('brings back a deleted photo, isRowRemoved=%s', async (isRowRemoved) => {
      const expectedContent = readPhoneContent(oldPhone);
      trashPhotos(oldPhone, [library.renderedPhoto.id]);
      deletePhotosForever(oldPhone, [library.renderedPhoto.id]);
      if (isRowRemoved) await removeDeletedPhotos(oldPhone);

      await restoreFromDrive(oldPhone);
      await removeDeletedPhotos(oldPhone);

      expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
    });

    it('reopens a completed mission that gains an unvisited point', async () => {
      oldPhone.database.delete(missionPoints).where(eq(missionPoints.visited, false)).run();
      oldPhone.database.update(missions).set({ status: 'completed' }).run();

      await restoreFromDrive(oldPhone);

      expect(oldPhone.database.select().from(missions).all()).toMatchObject([{ status: 'open' }]);
    });

    it('gives a copy number to a template whose name is in use', async () => {
      insertTemplate(newPhone, { name: 'Pole survey' });

      await restoreFromDrive(newPhone);

      expect(listTemplates(newPhone.database).map(({ name }) => name)).toEqual(['Pole survey', 'Pole survey (2)']);
    });

    it('restores only the settings that the user has not set', async () => {
      writeSetting(oldPhone.database, 'coordFormat', 'dms');
      await backUpToDrive(oldPhone);
      writeSetting(newPhone.database, 'units', 'm');

      await restoreFromDrive(newPhone);

      expect(readSettings(newPhone.database)).toMatchObject({ coordFormat: 'dms', units: 'm' });
    });
  });

  describe('trash', () => {
    it('does not purge an expired photo at the next launch', async () => {
      const trashedAt = Date.now() - 31 * millisecondsInDay;
      oldPhone.database.update(photos).set({ trashedAt }).where(eq(photos.status, 'trashed')).run();
      await backUpToDrive(oldPhone);

      await restoreFromDrive(newPhone);
      await reconcileStorage(newPhone);

      expect(getPhoto(newPhone.database, library.trashedPhoto.id).status).toBe('trashed');
    });

    it('does not shorten the retention of photos in the local trash', async () => {
      writeSetting(oldPhone.database, 'retentionDays', 7);
      await backUpToDrive(oldPhone);
      trashPhotos(newPhone, [(await createSavedPhoto(newPhone)).id]);

      await restoreFromDrive(newPhone);

      expect(readSettings(newPhone.database).retentionDays).toBe(30);
    });

    it('reports a photo trashed since the backup and leaves it there', async () => {
      trashPhotos(oldPhone, [library.renderedPhoto.id]);

      expect(await planDriveRestore(oldPhone)).toMatchObject({ photoJobs: [], locallyTrashedCount: 1 });
    });
  });

  describe('drafts', () => {
    it('saves the draft of a photo that was never saved', async () => {
      const { id } = await captureDraftPhoto(oldPhone);
      autosaveForm(oldPhone.database, { notes: { [id]: 'Half typed' }, templateInputs: {} });
      await backUpToDrive(oldPhone);

      await restoreFromDrive(newPhone);

      expect(getPhoto(newPhone.database, id).note).toBe('Half typed');
      expect(hasDrafts(newPhone.database)).toBe(false);
    });

    it('ignores an unsaved edit of a saved photo', async () => {
      const { id } = library.pendingPhoto;
      openDraft(oldPhone, id);
      autosaveForm(oldPhone.database, { notes: { [id]: '' }, templateInputs: {} });
      await backUpToDrive(oldPhone);

      await restoreFromDrive(newPhone);

      expect(getPhoto(newPhone.database, id)).toEqual(library.pendingPhoto);
    });
  });
});
