import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createTaskControl } from '@test/support/taskControls';
import { CancellationError } from '@/utils/errors';
import { saveFilesToDirectory } from './saveFilesToDirectory';

let services;
let directory;

beforeEach(async () => {
  services = await createTestServices();
  directory = await services.externalStorage.pickDirectory();
});

const listDrivePaths = () => listFilePaths(services.externalStorage.driveStorage);

/** Resolves to the paths that were on the phone after each write. */
const writeFiles = async (_control, onFileWritten) => {
  const phonePaths = [];
  for (const path of ['cache/share/1.zip', 'cache/share/2.zip']) {
    services.fileStorage.writeFile(path, 'content');
    phonePaths.push(listFilePaths(services.fileStorage, 'cache/share'));
    await onFileWritten(path);
  }
  return phonePaths;
};

const saveFiles = (control = createTaskControl()) =>
  saveFilesToDirectory(services, directory, { writeFiles, saveFailureKey: 'exporting.saveFailed' }, control);

const failSecondCopy = () => {
  directory.copyFromStorage = jest
    .fn()
    .mockImplementationOnce(directory.copyFromStorage)
    .mockRejectedValue(new Error('EFBIG'));
};

it('puts every file in the directory', async () => {
  await saveFiles();

  expect(listDrivePaths()).toEqual(['USB/1.zip', 'USB/2.zip']);
});

it('keeps one file at a time on the phone', async () => {
  expect((await saveFiles()).result).toEqual([['cache/share/1.zip'], ['cache/share/2.zip']]);
});

it('deletes the copy when cancelled', async () => {
  await expect(saveFiles({ signal: AbortSignal.abort() })).rejects.toThrow(CancellationError);

  expect(listDrivePaths()).toEqual([]);
});

it('explains a failed copy', async () => {
  failSecondCopy();

  await expect(saveFiles()).rejects.toMatchObject({ messageKey: 'exporting.saveFailed' });
});

it('deletes the earlier copies when one fails', async () => {
  failSecondCopy();

  await saveFiles().catch(() => {});

  expect(listDrivePaths()).toEqual([]);
});
