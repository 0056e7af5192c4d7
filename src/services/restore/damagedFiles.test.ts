import {
  backUpToDrive,
  corruptFile,
  createPhoneWithDrive,
  createSampleLibrary,
  findDrivePath,
  readPhoneContent,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { editPhoto } from '@/services/photos/editPhoto';
import { getPhoto } from '@/services/photos/photoQueries';
import { describePhoto } from '@/utils/photoLabels';

let oldPhone, newPhone, drive, renderedPhoto, pendingPhoto;

beforeEach(async () => {
  oldPhone = await createTestServices();
  drive = oldPhone.externalStorage.driveStorage;
  ({ renderedPhoto, pendingPhoto } = await createSampleLibrary(oldPhone));
  await backUpToDrive(oldPhone);
  newPhone = await createPhoneWithDrive(oldPhone);
});

describe.each([
  ['missing', (storage, path) => storage.deleteFile(path)],
  ['truncated', truncateFile],
  ['corrupt at the same size', corruptFile],
  ['corrupt and longer', ({ files }, path) => files.set(path, Uint8Array.of(...files.get(path), 0))],
])('a file that is %s', (_name, damageFile) => {
  const damageCopy = (path) => damageFile(drive, findDrivePath(oldPhone, path));

  it('on the drive does not replace the intact original', async () => {
    damageCopy(renderedPhoto.originalPath);
    const expectedContent = readPhoneContent(oldPhone);
    await restoreFromDrive(oldPhone);

    expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
  });

  it('on the drive is named and left out, and its photo keeps the stamped JPEG', async () => {
    damageCopy(renderedPhoto.originalPath);

    expect((await restoreFromDrive(newPhone)).damage.listedFiles).toEqual([
      { photoLabel: describePhoto(renderedPhoto), fileName: 'original.jpg' },
    ]);
    expect(newPhone.fileStorage.getFileSize(renderedPhoto.originalPath)).toBeNull();
    expect(await newPhone.renderQueue.ensureRendered(renderedPhoto.id)).toEqual({
      ...renderedPhoto,
      originalState: 'damaged',
    });
  });

  it('on the drive is rendered again if it is a stamped JPEG', async () => {
    damageCopy(renderedPhoto.stampedPath);
    await restoreFromDrive(newPhone);

    const { stampedPath, stampedSha256 } = await newPhone.renderQueue.ensureRendered(renderedPhoto.id);
    expect(await newPhone.computeSha256(await newPhone.fileStorage.readFile(stampedPath))).toBe(stampedSha256);
  });

  it('on the phone is repaired, even after another backup', async () => {
    const expectedContent = readPhoneContent(oldPhone);
    listFilePaths(oldPhone.fileStorage, 'photos/').forEach((path) => damageFile(oldPhone.fileStorage, path));
    await backUpToDrive(oldPhone);

    expect(await restoreFromDrive(oldPhone)).toMatchObject({ repairedPhotoCount: 3 });
    expect(readPhoneContent(oldPhone)).toEqual(expectedContent);
  });
});

it('restores the note of a photo that has no intact image, and flags it', async () => {
  truncateFile(drive, findDrivePath(oldPhone, pendingPhoto.originalPath));
  await restoreFromDrive(newPhone);

  expect(getPhoto(newPhone.database, pendingPhoto.id)).toEqual({ ...pendingPhoto, originalState: 'damaged' });
});

it('adds a file that was damaged once an intact copy is available', async () => {
  truncateFile(drive, findDrivePath(oldPhone, renderedPhoto.originalPath));
  await restoreFromDrive(newPhone);
  await backUpToDrive(oldPhone);
  await restoreFromDrive(newPhone);

  expect(readPhoneContent(newPhone)).toEqual(readPhoneContent(oldPhone));
});

it('names a file that cannot be read, and restores the rest', async () => {
  const onPlan = () => jest.spyOn(drive, 'readFile').mockRejectedValueOnce(new Error('EIO'));

  expect(await restoreFromDrive(newPhone, { onPlan })).toMatchObject({ addedPhotoCount: 3, damage: { fileCount: 1 } });
});

it('renders an edit that was made while the original was damaged, once it is restored', async () => {
  truncateFile(oldPhone.fileStorage, renderedPhoto.originalPath);
  editPhoto(oldPhone.database, renderedPhoto, { note: 'Edited' });
  while (await oldPhone.renderQueue.renderNextPhoto());
  await restoreFromDrive(oldPhone);
  await oldPhone.renderQueue.renderNextPhoto();

  expect(getPhoto(oldPhone.database, renderedPhoto.id)).toMatchObject({
    note: 'Edited',
    originalState: 'present',
    renderedRevision: renderedPhoto.stampRevision + 1,
  });
});
