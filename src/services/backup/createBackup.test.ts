import {
  backUpToDrive,
  checkDriveBackup,
  corruptFile,
  createPhoneWithDrive,
  createSampleLibrary,
  deletePhotos,
  findDriveBackups,
  findDrivePath,
  listIndexPaths,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, getSmallJpeg, insertTemplate } from '@test/support/records';
import { getPhoto } from '@/services/photos/photoQueries';
import { deletePhotosForever } from '@/services/photos/trash';
import { getFileName } from '@/services/storage/getFileName';
import { describePhoto } from '@/utils/photoLabels';
import { readBackupStatus } from './backupStatus';

let phone, drive, library, originalPath;

beforeEach(async () => {
  phone = await createTestServices();
  drive = phone.externalStorage.driveStorage;
  library = await createSampleLibrary(phone);
  originalPath = library.renderedPhoto.originalPath;
});

const readDriveCopy = (path) => drive.files.get(findDrivePath(phone, path));

describe('directory', () => {
  it('leaves the backup of another installation intact', async () => {
    await backUpToDrive(phone);
    const earlierFiles = [...drive.files];
    await backUpToDrive(await createPhoneWithDrive(phone));

    expect(earlierFiles.filter(([path, bytes]) => drive.files.get(path) !== bytes)).toEqual([]);
    expect(await findDriveBackups(phone)).toHaveLength(2);
  });

  it('reuses its own directory if the user picks it', async () => {
    await backUpToDrive(phone);
    const [{ directory }] = await findDriveBackups(phone);

    expect(await backUpToDrive(phone, { directory })).toMatchObject({ copiedBytes: 0 });
  });

  it('refuses to write inside the directory of an installation that it has not restored', async () => {
    await backUpToDrive(phone);
    const otherPhone = await createPhoneWithDrive(phone);
    const [{ directory }] = await findDriveBackups(otherPhone);

    await expect(backUpToDrive(otherPhone, { directory })).rejects.toMatchObject({
      messageKey: 'backup.errors.otherInstallation',
    });
  });

  it('copies no file again after a restore, and keeps an index for each phone', async () => {
    await backUpToDrive(phone);
    const newPhone = await createPhoneWithDrive(phone);
    await restoreFromDrive(newPhone);

    expect(await backUpToDrive(newPhone)).toMatchObject({ photoCount: 3, copiedBytes: 0 });
    expect(await findDriveBackups(phone)).toMatchObject([{ status: 'valid' }, { status: 'valid' }]);
  });

  it('refuses a provider that hides names', async () => {
    const root = await phone.externalStorage.pickDirectory();
    const directory = { ...root, createDirectory: () => root.createDirectory('1042') };

    await expect(backUpToDrive(phone, { directory })).rejects.toMatchObject({
      messageKey: 'backup.errors.unsupportedLocation',
    });
  });
});

describe('index', () => {
  it('keeps the last three', async () => {
    for (let count = 0; count < 5; count += 1) await backUpToDrive(phone);

    expect(listIndexPaths(phone).map((path) => path.split('-').at(-2))).toEqual(['000003', '000004', '000005']);
  });

  it('stores a template once, however many photos use it', async () => {
    const template = insertTemplate(phone, { name: 'Large', fields: [{ label: 'Distinctive label' }] });
    for (let count = 0; count < 5; count += 1) await createSavedPhoto(phone, { templateId: template.id });
    await backUpToDrive(phone);

    // Once in the template, and once in its version.
    expect(
      Buffer.from(drive.files.get(listIndexPaths(phone)[0]))
        .toString()
        .match(/Distinctive label/g),
    ).toHaveLength(2);
  });

  it('omits a photo that is marked deleted', async () => {
    deletePhotosForever(phone, [library.trashedPhoto.id]);

    expect(await backUpToDrive(phone)).toMatchObject({ photoCount: 2 });
  });

  it('is not written after a cancellation', async () => {
    const controller = new AbortController();
    const onProgress = () => drive.files.size > 0 && controller.abort();

    await expect(backUpToDrive(phone, { control: { signal: controller.signal, onProgress } })).rejects.toThrow(
      'cancelled',
    );

    expect(await findDriveBackups(phone)).toMatchObject([{ status: 'incomplete' }]);
    expect((await readBackupStatus(phone)).lastBackup).toBeNull();
  });

  it('fails the backup if it does not read back', async () => {
    jest.spyOn(drive, 'readFile').mockResolvedValue(new Uint8Array(100));

    await expect(backUpToDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.unverified' });
  });

  it('is never pruned after a backup could not read it', async () => {
    await backUpToDrive(phone);
    await deletePhotos(phone, [library.renderedPhoto.id]);
    jest.spyOn(drive, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    for (let count = 0; count < 4; count += 1) await backUpToDrive(phone);

    expect(await findDriveBackups(phone)).toMatchObject([{ photoCount: 2 }, { photoCount: 3, isRetained: true }]);
  });
});

describe('files', () => {
  it('copies only new files and a new index the second time', async () => {
    await backUpToDrive(phone);
    await createSavedPhoto(phone);
    const writeFile = jest.spyOn(drive, 'writeFile');
    await backUpToDrive(phone);

    const writtenNames = writeFile.mock.calls.map(([path]) => getFileName(path));
    expect(writtenNames).toEqual(['original.jpg', 'capture.json', expect.stringMatching(/^index-\w+-000002-/)]);
  });

  it('lists each directory of photos once', async () => {
    await backUpToDrive(phone);
    const listDirectory = jest.spyOn(drive, 'listDirectory');
    await backUpToDrive(phone);

    const listedPaths = listDirectory.mock.calls.flat().filter((path) => path.includes('/photos'));
    expect(listedPaths).toEqual([...new Set(listedPaths)]);
  });

  it('explains a failed write', async () => {
    jest.spyOn(drive, 'writeFile').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(backUpToDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.writeFailed' });
  });

  it.each([
    ['truncated', (bytes) => bytes.subarray(0, 10)],
    ['corrupt and longer', (bytes) => new Uint8Array(bytes.length + 10)],
  ])('replaces a copy that is %s', async (_name, damageBytes) => {
    await backUpToDrive(phone);
    drive.files.set(findDrivePath(phone, originalPath), damageBytes(readDriveCopy(originalPath)));

    expect(await backUpToDrive(phone)).toMatchObject({ damage: { fileCount: 0 }, repairableCount: 0 });
    expect(readDriveCopy(originalPath)).toEqual(getSmallJpeg(phone));
  });

  it('keeps the copy of an original that is truncated on the phone, and says that it can repair it', async () => {
    await backUpToDrive(phone);
    truncateFile(phone.fileStorage, originalPath);

    expect(await backUpToDrive(phone)).toMatchObject({ damage: { fileCount: 0 }, repairableCount: 1 });
    expect(readDriveCopy(originalPath)).toEqual(getSmallJpeg(phone));
  });

  it.each([
    ['missing', (storage, path) => storage.deleteFile(path)],
    ['truncated', truncateFile],
    ['corrupt', corruptFile],
  ])('names and flags an original that is %s, and does not copy it', async (_name, damageFile) => {
    damageFile(phone.fileStorage, originalPath);

    expect(await backUpToDrive(phone)).toMatchObject({
      photoCount: 3,
      damage: { listedFiles: [{ photoLabel: describePhoto(library.renderedPhoto), fileName: 'original.jpg' }] },
    });
    expect(readDriveCopy(originalPath)).toBeUndefined();
    expect(getPhoto(phone.database, library.renderedPhoto.id).originalState).toBe('damaged');
  });
});

describe('check', () => {
  beforeEach(() => backUpToDrive(phone));

  it('reads every file', async () => {
    const readFile = jest.spyOn(drive, 'readFile');

    expect(await checkDriveBackup(phone)).toMatchObject({ fileCount: 9, repairedCount: 0, damage: { fileCount: 0 } });
    expect(readFile.mock.calls.flat().sort()).toEqual(listFilePaths(drive));
  });

  it('replaces a copy that is corrupt at the same size', async () => {
    corruptFile(drive, findDrivePath(phone, originalPath));

    expect(await checkDriveBackup(phone)).toMatchObject({ repairedCount: 1, damage: { fileCount: 0 } });
    expect(readDriveCopy(originalPath)).toEqual(getSmallJpeg(phone));
  });

  it('names a corrupt copy of a deleted photo, and marks the backup as damaged', async () => {
    await deletePhotos(phone, [library.renderedPhoto.id]);
    await backUpToDrive(phone);
    corruptFile(drive, findDrivePath(phone, originalPath));

    expect(await checkDriveBackup(phone)).toMatchObject({ damage: { listedFiles: [{ fileName: 'original.jpg' }] } });
    expect(await readBackupStatus(phone)).toMatchObject({ state: 'damaged' });
  });
});
