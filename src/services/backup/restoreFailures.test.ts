import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  findDriveBackups,
  findDrivePath,
  planDriveRestore,
  readPhoneContent,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listPhotos } from '@test/support/records';
import { getPhoto } from '@/services/photos/photoQueries';

let oldPhone, newPhone, drive, renderedPhoto, pendingPhoto;

beforeEach(async () => {
  oldPhone = await createTestServices();
  drive = oldPhone.externalStorage.driveStorage;
  ({ renderedPhoto, pendingPhoto } = await createSampleLibrary(oldPhone));
  await backUpToDrive(oldPhone);
  newPhone = await createPhoneWithDrive(oldPhone);
});

const truncateDriveFile = (path) => truncateFile(drive, findDrivePath(oldPhone, path));

describe('manifests', () => {
  it('finds the backup if the user picks its own directory', async () => {
    const [{ directory }] = await findDriveBackups(newPhone);

    expect(await findDriveBackups(newPhone, directory)).toMatchObject([{ status: 'valid' }]);
  });

  it('reports a directory without a backup', async () => {
    drive.files.clear();
    drive.writeFile('USB/DCIM/IMG_0001.jpg', 'image');

    await expect(restoreFromDrive(newPhone)).rejects.toMatchObject({ messageKey: 'backup.errors.notFound' });
  });

  it('falls back to the previous manifest and names the truncated one', async () => {
    await backUpToDrive(oldPhone);
    truncateDriveFile('manifest-000002.json');

    expect(await findDriveBackups(newPhone)).toMatchObject([
      { status: 'valid', damagedManifestNames: ['manifest-000002.json'] },
    ]);
  });

  it('reports a backup whose only manifest is truncated', async () => {
    truncateDriveFile('manifest-000001.json');

    await expect(restoreFromDrive(newPhone)).rejects.toMatchObject({ messageKey: 'backup.errors.damaged' });
  });

  it('reports a newer format without falling back', async () => {
    const path = findDrivePath(oldPhone, 'manifest-000001.json').replace('000001.json', '000002.json');
    drive.writeFile(path, '{"formatVersion":2}');

    await expect(restoreFromDrive(newPhone)).rejects.toMatchObject({ messageKey: 'backup.errors.newerFormat' });
  });
});

describe('files', () => {
  it('names a missing file before the restore', async () => {
    drive.deleteFile(findDrivePath(oldPhone, pendingPhoto.originalPath));

    expect((await planDriveRestore(newPhone)).damagedFiles).toEqual([
      { photo: pendingPhoto, fileName: 'original.jpg' },
    ]);
  });

  it('skips a photo without an intact image and restores the rest', async () => {
    truncateDriveFile(pendingPhoto.originalPath);

    expect(await restoreFromDrive(newPhone)).toEqual({
      photoCount: 2,
      damagedFiles: [{ photo: pendingPhoto, fileName: 'original.jpg' }],
    });
  });

  it('keeps the stamped image of a photo whose original is truncated', async () => {
    truncateDriveFile(renderedPhoto.originalPath);

    await restoreFromDrive(newPhone);

    expect(await newPhone.renderQueue.ensureRendered(renderedPhoto.id)).toEqual(renderedPhoto);
  });

  it('queues a render for a photo whose stamped image is truncated', async () => {
    truncateDriveFile(renderedPhoto.stampedPath);

    await restoreFromDrive(newPhone);

    expect(getPhoto(newPhone.database, renderedPhoto.id)).toEqual({ ...renderedPhoto, renderedRevision: 0 });
  });

  it('adds a file that was damaged once an intact copy is available', async () => {
    truncateDriveFile(renderedPhoto.originalPath);
    await restoreFromDrive(newPhone);
    await backUpToDrive(oldPhone);

    await restoreFromDrive(newPhone);

    expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
  });

  it.each([
    ['fails', () => Promise.reject(new Error('EIO'))],
    ['is truncated', () => Promise.resolve(new Uint8Array(10))],
  ])('names a file whose copy %s and does not store it', async (_outcome, readFile) => {
    const plan = await planDriveRestore(newPhone);
    jest.spyOn(drive, 'readFile').mockImplementationOnce(readFile);

    const result = await restoreFromDrive(newPhone, { plan });

    expect(result).toEqual({ photoCount: 3, damagedFiles: [{ photo: renderedPhoto, fileName: 'original.jpg' }] });
    expect(newPhone.fileStorage.getFileSize(renderedPhoto.originalPath)).toBeNull();
  });
});

describe('storage', () => {
  it('stops if the drive is disconnected', async () => {
    const plan = await planDriveRestore(newPhone);
    drive.files.clear();

    await expect(restoreFromDrive(newPhone, { plan })).rejects.toMatchObject({
      messageKey: 'backup.errors.readFailed',
    });
    expect(listPhotos(newPhone)).toEqual([]);
  });

  it('writes nothing if the phone lacks space', async () => {
    newPhone.system.freeBytes = 1000;
    const expectedContent = readPhoneContent(newPhone);

    await expect(restoreFromDrive(newPhone)).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
    expect(readPhoneContent(newPhone)).toEqual(expectedContent);
  });
});
