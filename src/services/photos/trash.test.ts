import { millisecondsInDay } from 'date-fns/constants';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { readTrashPage } from '@/services/library/trashQueries';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { writeSetting } from '@/services/settings/storedSettings';
import { findVoiceNote, getPhoto } from './photoQueries';
import { removeDeletedPhotos } from './removeDeletedPhotos';
import { deletePhotosForever, restorePhotos, trashPhotos } from './trash';

const TRASHED_AT = Date.UTC(2027, 0, 7);
const RETENTION_MS = 30 * millisecondsInDay;

let services;
let photo;

const setElapsedTime = (elapsedMs) => jest.spyOn(Date, 'now').mockReturnValue(TRASHED_AT + elapsedMs);

const getStatus = () => getPhoto(services.database, photo.id).status;

const runStartupMaintenance = async () => {
  services = await createTestServices(services);
  await reconcileStorage(services);
  await removeDeletedPhotos(services);
};

beforeEach(async () => {
  setElapsedTime(0);
  services = await createTestServices();
  photo = await createSavedPhoto(services, { note: 'Pole 12', hasVoiceNote: true });
  trashPhotos(services, [photo.id]);
});

afterEach(() => jest.restoreAllMocks());

describe('trash operations', () => {
  it('restores a photo unchanged', () => {
    restorePhotos(services, [photo.id]);

    expect(getPhoto(services.database, photo.id)).toEqual({ ...photo, versionVector: expect.any(Object) });
  });

  it('does not restore a photo that was deleted forever', () => {
    deletePhotosForever(services, [photo.id]);
    restorePhotos(services, [photo.id]);

    expect(getStatus()).toBe('deleted');
  });

  it('does not delete an active photo', () => {
    restorePhotos(services, [photo.id]);
    deletePhotosForever(services, [photo.id]);

    expect(getStatus()).toBe('active');
  });
});

describe('readTrashPage', () => {
  it.each([
    [0, 30],
    [1, 29],
    [29.9, 1],
    [30, 0],
    [45, 0],
  ])('after %d days, returns remainingDays=%i', (elapsedDays, expected) => {
    setElapsedTime(elapsedDays * millisecondsInDay);

    expect(readTrashPage(services.database, 10).photos[0].remainingDays).toBe(expected);
  });

  it('returns the most recently trashed photos and counts all of them', async () => {
    setElapsedTime(1000);
    const { id } = await createSavedPhoto(services);
    trashPhotos(services, [id]);

    expect(readTrashPage(services.database, 1)).toMatchObject({ photos: [{ id }], totalCount: 2 });
  });

  it('omits a deleted photo whose files are not removed yet', () => {
    deletePhotosForever(services, [photo.id]);

    expect(readTrashPage(services.database, 10)).toEqual({ photos: [], totalCount: 0 });
  });
});

describe('purge at start', () => {
  it('keeps a photo until the retention period has passed', async () => {
    setElapsedTime(RETENTION_MS - 1);
    await runStartupMaintenance();

    expect(getStatus()).toBe('trashed');
  });

  it('removes the photo row and the voice note row', async () => {
    setElapsedTime(RETENTION_MS);
    await runStartupMaintenance();

    expect(listPhotos(services)).toEqual([]);
    expect(findVoiceNote(services.database, photo.id)).toBeNull();
  });

  it('removes the images and the audio', async () => {
    await services.renderQueue.ensureRendered(photo.id);
    setElapsedTime(RETENTION_MS);
    await runStartupMaintenance();

    expect(listFilePaths(services.fileStorage, 'photos/')).toEqual([]);
  });

  it('applies the retentionDays setting', async () => {
    writeSetting(services.database, 'retentionDays', 7);
    setElapsedTime(7 * millisecondsInDay);
    await runStartupMaintenance();

    expect(listPhotos(services)).toEqual([]);
  });

  it('keeps a restored photo', async () => {
    restorePhotos(services, [photo.id]);
    setElapsedTime(RETENTION_MS);
    await runStartupMaintenance();

    expect(getStatus()).toBe('active');
  });

  it('keeps the retention period of a photo while the clock is set back', async () => {
    setElapsedTime(-TRASHED_AT);
    await runStartupMaintenance();

    expect(getPhoto(services.database, photo.id)).toMatchObject({ status: 'trashed', trashedAt: TRASHED_AT });
  });

  it('restarts the retention period of a photo trashed while the clock was unset', async () => {
    restorePhotos(services, [photo.id]);
    setElapsedTime(-TRASHED_AT);
    trashPhotos(services, [photo.id]);

    setElapsedTime(0);
    await runStartupMaintenance();

    expect(getPhoto(services.database, photo.id)).toMatchObject({ status: 'trashed', trashedAt: TRASHED_AT });
  });

  describe('when the directory deletion is interrupted', () => {
    beforeEach(async () => {
      const { database, fileStorage } = services;
      const audioPath = findVoiceNote(database, photo.id).path;
      setElapsedTime(RETENTION_MS);
      await reconcileStorage(services);
      jest.spyOn(fileStorage, 'deleteDirectory').mockImplementationOnce(() => {
        fileStorage.deleteFile(audioPath);
        throw new Error('Simulated interruption');
      });
      await removeDeletedPhotos(services);
    });

    it('keeps the row marked as deleted', () => {
      expect(getStatus()).toBe('deleted');
    });

    it('completes at the next start', async () => {
      await runStartupMaintenance();

      expect(listPhotos(services)).toEqual([]);
      expect(listFilePaths(services.fileStorage, 'photos/')).toEqual([]);
    });
  });
});
