import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceExternalStorage } from './deviceExternalStorage';
import { resolveFile } from './deviceFileStorage';

const SOURCE_PATH = 'photos/1/voice.m4a';
const SOURCE_SIZE = 100;

// The library's JavaScript classes are real, so names are derived from these URIs as on a phone.
const { rootUri, getChildUri, rootName, cancellationCode } = Platform.select({
  android: {
    rootUri: 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/',
    getChildUri: (path) =>
      `content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/document/1A2B-3C4D%3A${encodeURIComponent(path)}`,
    rootName: '1A2B-3C4D',
    cancellationCode: 'ERR_PICKER_CANCELLED',
  },
  ios: {
    rootUri: 'file:///private/var/mobile/Library/LiveFiles/NO%20NAME/',
    getChildUri: (path) => `file:///private/var/mobile/Library/LiveFiles/NO%20NAME/${encodeURI(path)}`,
    rootName: 'NO NAME',
    cancellationCode: 'ERR_FILE_PICKING_CANCELLED',
  },
});

let fileSizes;

const mockCopy = (writeFiles) => jest.spyOn(File.prototype, 'copy').mockImplementation(async () => writeFiles());

const writeDriveFile = (name, size) => fileSizes.set(getChildUri(name), size);

const copySourceFile = async () => (await deviceExternalStorage.pickDirectory()).copyFromStorage([SOURCE_PATH]);

beforeEach(() => {
  fileSizes = new Map();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(rootUri));
  jest.spyOn(Directory.prototype, 'list').mockImplementation(() => [...fileSizes.keys()].map((uri) => new File(uri)));
  jest.spyOn(File.prototype, 'size', 'get').mockImplementation(function () {
    return this.uri === resolveFile(SOURCE_PATH).uri ? SOURCE_SIZE : fileSizes.get(this.uri);
  });
  jest.spyOn(File.prototype, 'delete').mockImplementation(function () {
    fileSizes.delete(this.uri);
  });
});

afterEach(() => jest.restoreAllMocks());

it('resolves to null if the user cancels the picker', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: cancellationCode }));

  expect(await deviceExternalStorage.pickDirectory()).toBeNull();
});

it('rejects on any other picker failure', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(deviceExternalStorage.pickDirectory()).rejects.toThrow('No activity');
});

it('names the root of a drive', async () => {
  expect((await deviceExternalStorage.pickDirectory()).name).toBe(rootName);
});

it('lists entries by name, without their volume or parents', async () => {
  Directory.prototype.list.mockReturnValue([
    new Directory(`${getChildUri('Relevés 2027')}/`),
    new File(getChildUri('Jalon-backup-1/manifest-000001.json')),
  ]);

  const { directories, files } = (await deviceExternalStorage.pickDirectory()).listEntries();

  expect([...directories.keys()]).toEqual(['Relevés 2027']);
  expect([...files.keys()]).toEqual(['manifest-000001.json']);
});

it('copies to the directory and not to a file URI', async () => {
  const copy = mockCopy(() => writeDriveFile('voice.m4a', SOURCE_SIZE));

  expect(await copySourceFile()).toEqual(['voice.m4a']);
  expect(copy.mock.calls[0][0]).toBeInstanceOf(Directory);
});

it.each(['voice.m4a.mp3', '1042'])('reports a copy that the provider named %s', async (name) => {
  mockCopy(() => writeDriveFile(name, SOURCE_SIZE));

  expect(await copySourceFile()).toEqual([name]);
});

it('deletes a truncated copy and rejects', async () => {
  mockCopy(() => writeDriveFile('voice.m4a', 40));

  await expect(copySourceFile()).rejects.toThrow('expectedBytes=100, copiedBytes=40');
  expect(fileSizes.size).toBe(0);
});

it('deletes only its own copy after a failure', async () => {
  mockCopy(() => {
    writeDriveFile('voice.m4a', 40);
    writeDriveFile('download.pdf', 7);
    throw new Error('ENOSPC');
  });

  await expect(copySourceFile()).rejects.toThrow('ENOSPC');
  expect([...fileSizes.keys()]).toEqual([getChildUri('download.pdf')]);
});

it('keeps an existing file of the same name', async () => {
  writeDriveFile('voice.m4a', 7);
  mockCopy(() => Promise.reject(new Error('Destination already exists')));

  await expect(copySourceFile()).rejects.toThrow('already exists');
  expect([...fileSizes.values()]).toEqual([7]);
});
