import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  findDriveBackups,
  findDrivePath,
  readPhoneContent,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { createCancellingControl } from '@test/support/taskControls';
import { deletePhotosForever } from '@/services/photos/trash';
import { readBackupStatus } from './backupStatus';
import { getFileName } from '@/services/storage/getFileName';

let phone, drive, library, originalPath;

beforeEach(async () => {
  phone = await createTestServices();
  drive = phone.externalStorage.driveStorage;
  library = await createSampleLibrary(phone);
  originalPath = library.renderedPhoto.originalPath;
});

it('copies only new files and a new manifest the second time', async () => {
  await backUpToDrive(phone);
  await createSavedPhoto(phone);
  const writeFile = jest.spyOn(drive, 'writeFile');

  await backUpToDrive(phone);

  const writtenNames = writeFile.mock.calls.map(([path]) => getFileName(path));
  expect(writtenNames).toEqual(['original.jpg', 'capture.json', 'manifest-000002.json']);
});

it('lists each directory of photos once', async () => {
  await backUpToDrive(phone);
  const listDirectory = jest.spyOn(drive, 'listDirectory');

  await backUpToDrive(phone);

  const listedPaths = listDirectory.mock.calls.flat().filter((path) => path.includes('/photos'));
  expect(listedPaths).toEqual([...new Set(listedPaths)]);
});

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

it('refuses to write inside the directory of another installation', async () => {
  await backUpToDrive(phone);
  const otherPhone = await createPhoneWithDrive(phone);
  const [{ directory }] = await findDriveBackups(otherPhone);

  await expect(backUpToDrive(otherPhone, { directory })).rejects.toMatchObject({
    messageKey: 'backup.errors.otherInstallation',
  });
});

it('refuses a provider that hides names', async () => {
  const root = await phone.externalStorage.pickDirectory();
  const directory = { ...root, createDirectory: () => root.createDirectory('1042') };

  await expect(backUpToDrive(phone, { directory })).rejects.toMatchObject({
    messageKey: 'backup.errors.unsupportedLocation',
  });
});

it('omits a photo that is marked deleted', async () => {
  deletePhotosForever(phone, [library.trashedPhoto.id]);

  expect(await backUpToDrive(phone)).toMatchObject({ photoCount: 2 });
});

it('records no backup after a cancellation', async () => {
  await expect(backUpToDrive(phone, { control: createCancellingControl(2) })).rejects.toThrow('cancelled');

  expect(await findDriveBackups(phone)).toMatchObject([{ status: 'incomplete' }]);
  expect((await readBackupStatus(phone)).lastBackup).toBeNull();
});

it('explains a failed write', async () => {
  jest.spyOn(drive, 'writeFile').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(backUpToDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.writeFailed' });
});

it('fails if the manifest does not read back', async () => {
  jest.spyOn(drive, 'readFile').mockResolvedValue(new Uint8Array(100));

  await expect(backUpToDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.unverified' });
});

it('replaces a truncated copy', async () => {
  await backUpToDrive(phone);
  truncateFile(drive, findDrivePath(phone, originalPath));

  await backUpToDrive(phone);

  expect(drive.files.get(findDrivePath(phone, originalPath))).toEqual(phone.fileStorage.files.get(originalPath));
});

it('names a file that is truncated on the phone and keeps its complete copy', async () => {
  await backUpToDrive(phone);
  const expectedSize = phone.fileStorage.getFileSize(originalPath);
  truncateFile(phone.fileStorage, originalPath);

  expect(await backUpToDrive(phone)).toMatchObject({ damagedFiles: [{ fileName: 'original.jpg' }] });
  expect(drive.getFileSize(findDrivePath(phone, originalPath))).toBe(expectedSize);
});

it('names an original that the phone has lost and backs up the rest', async () => {
  phone.fileStorage.deleteFile(originalPath);

  expect(await backUpToDrive(phone)).toMatchObject({
    photoCount: 3,
    damagedFiles: [{ photo: library.renderedPhoto, fileName: 'original.jpg' }],
  });
});

it('keeps a file restorable after the phone has lost it', async () => {
  await backUpToDrive(phone);
  const expectedContent = readPhoneContent(phone);
  phone.fileStorage.deleteFile(originalPath);

  await backUpToDrive(phone);
  await restoreFromDrive(phone);

  expect(readPhoneContent(phone)).toEqual(expectedContent);
});

it('counts the photos taken since the last backup', async () => {
  await backUpToDrive(phone);
  await createSavedPhoto(phone, { recordValues: { createdAt: Date.now() + 1 } });

  expect(await readBackupStatus(phone)).toMatchObject({ lastBackup: { photoCount: 3 }, newPhotoCount: 1 });
});
