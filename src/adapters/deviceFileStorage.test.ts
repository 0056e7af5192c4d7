import { File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { mockDirectoryMove } from '@test/fakes/mockDirectoryMove';
import { deviceFileStorage as storage } from './deviceFileStorage';

const BYTES = Uint8Array.of(1, 2, 3, 4);

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it('stores photos in the directory that is excluded from backups', () => {
  expect(storage.getUri('photos/1/original.jpg')).toBe(`${Paths.document.uri}media/photos/1/original.jpg`);
});

it('stores shared files in the cache directory', () => {
  expect(storage.getUri('cache/share/1/P-012.jpg')).toBe(`${Paths.cache.uri}share/1/P-012.jpg`);
});

it('creates the parent directories of a new file', async () => {
  storage.writeFile('tmp/1/2/file', BYTES);

  expect(await storage.readFile('tmp/1/2/file')).toEqual(BYTES);
});

it('writes text as UTF-8', async () => {
  storage.writeFile('tmp/file', 'é');

  expect([...(await storage.readFile('tmp/file'))]).toEqual([0xc3, 0xa9]);
});

it('refuses to overwrite a file', () => {
  storage.writeFile('tmp/file', BYTES);

  expect(() => storage.writeFile('tmp/file', 'text')).toThrow('already exists');
});

it('throws if the disk fills during a write', () => {
  // On Android, only the handle reports the error. `File.write` returns normally after a partial write.
  jest.spyOn(File.prototype, 'write').mockReturnValue(undefined);
  const writeBytes = () => {
    throw new Error('ENOSPC');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close: jest.fn() });

  expect(() => storage.writeFile('tmp/file', BYTES)).toThrow('ENOSPC');
});

it('concatenates the chunks of a writer', async () => {
  const writer = storage.openFileWriter('cache/share/export.zip');
  writer.write(BYTES.subarray(0, 1));
  writer.write(BYTES.subarray(1));
  writer.close();

  expect(await storage.readFile('cache/share/export.zip')).toEqual(BYTES);
});

it('moves an imported file out of the cache', async () => {
  const picture = new File(Paths.cache, 'picture.jpg');
  picture.write(BYTES);

  await storage.importFile(picture.uri, 'tmp/1/original.jpg');

  expect(storage.getFileSize('tmp/1/original.jpg')).toBe(BYTES.length);
  expect(picture.exists).toBe(false);
});

it('renames a directory instead of nesting it in the target', async () => {
  mockDirectoryMove();
  storage.writeFile('tmp/staging/original.jpg', BYTES);

  await storage.moveDirectory('tmp/staging', 'photos/1');

  expect(storage.listDirectory('photos/1')).toEqual(['original.jpg']);
});

it('has no size for a missing file', () => {
  expect(storage.getFileSize('photos/missing.jpg')).toBeNull();
});

it('lists a missing directory as empty', () => {
  expect(storage.listDirectory('photos')).toEqual([]);
});

it('lists a directory asynchronously through the legacy API', async () => {
  storage.writeFile('photos/1/original.jpg', BYTES);
  readDirectoryAsync.mockResolvedValue(['1']);

  expect(await storage.listDirectoryAsync('photos')).toEqual(['1']);
  expect(readDirectoryAsync).toHaveBeenCalledWith(`${Paths.document.uri}media/photos`);
});

it('lists a missing directory asynchronously as empty', async () => {
  expect(await storage.listDirectoryAsync('photos')).toEqual([]);
});

it('reports the space that the app can use, from the legacy API', async () => {
  getFreeDiskStorageAsync.mockResolvedValueOnce(123_000_000);

  expect(await storage.getFreeBytes()).toBe(123_000_000);
});

it('reports unlimited space if iOS cannot determine the capacity', async () => {
  getFreeDiskStorageAsync.mockRejectedValueOnce(new Error('Unable to determine free disk storage capacity'));

  expect(await storage.getFreeBytes()).toBe(Infinity);
});

it('passes the URIs of files and directories to the native flush, in order', async () => {
  const syncPaths = jest.fn(async () => {});
  jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule').mockReturnValue({ syncPaths });

  await storage.syncPaths(['photos/1/original.jpg', 'photos/1']);

  const directoryUri = `${Paths.document.uri}media/photos/1`;
  expect(syncPaths).toHaveBeenCalledWith([`${directoryUri}/original.jpg`, directoryUri]);
});

it.each(['deleteFile', 'deleteDirectory'])('ignores a missing path in %s', (method) => {
  expect(() => storage[method]('photos/missing')).not.toThrow();
});
