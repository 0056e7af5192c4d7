import { requireNativeModule } from 'expo';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import type { FileStorage, FileWriter } from '@/types/storage.types';

/** Implemented in modules/file-sync. */
interface FileSyncModule {
  syncPaths: (uris: string[]) => Promise<void>;
}

const CACHE_PREFIX = 'cache/';
// Stored paths are relative to these roots, because the iOS container path changes across updates.
const CACHE_ROOT_URI = Paths.cache.uri;
// modules/backup-exclusion uses the same directory name.
const MEDIA_ROOT_URI = new Directory(Paths.document, 'media').uri;

const resolveSegments = (path: string): string[] =>
  path.startsWith(CACHE_PREFIX) ? [CACHE_ROOT_URI, path.slice(CACHE_PREFIX.length)] : [MEDIA_ROOT_URI, path];

export const resolveFile = (path: string): File => new File(...resolveSegments(path));

const resolveDirectory = (path: string): Directory => new Directory(...resolveSegments(path));

export const createParentDirectory = <Target extends File | Directory>(target: Target): Target => {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
};

const openFileWriter = (path: string): FileWriter => {
  const file = createParentDirectory(resolveFile(path));
  file.create();
  const handle = file.open();
  return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
};

/** Uses a handle, because `File.write` on Android ignores the partial write that a full disk causes. */
const writeFile: FileStorage['writeFile'] = (path, content) => {
  const writer = openFileWriter(path);
  try {
    writer.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    writer.close();
  }
};

export const readRange = (file: File, offset: number, length: number): Uint8Array => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};

export const deviceFileStorage: FileStorage = {
  getUri: (path) => resolveFile(path).uri,
  getFileSize: (path) => {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  // `Paths.availableDiskSpace` includes reserved blocks on Android and omits purgeable space on iOS.
  getFreeBytes: () => getFreeDiskStorageAsync().catch(() => Infinity),
  listDirectory: (path) => {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  // `Directory.list` is synchronous and creates a native object for each entry. Only the legacy API returns plain names.
  listDirectoryAsync: async (path) => {
    const directory = resolveDirectory(path);
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },
  readFile: (path) => resolveFile(path).bytes(),
  readFileRange: (path, offset, length) => readRange(resolveFile(path), offset, length),
  writeFile,
  openFileWriter,
  importFile: (sourceUri, targetPath) => new File(sourceUri).move(createParentDirectory(resolveFile(targetPath))),
  copyFile: (sourcePath, targetPath) => resolveFile(sourcePath).copy(createParentDirectory(resolveFile(targetPath))),
  moveFile: (sourcePath, targetPath) => resolveFile(sourcePath).move(createParentDirectory(resolveFile(targetPath))),
  moveDirectory: (sourcePath, targetPath) =>
    resolveDirectory(sourcePath).move(createParentDirectory(resolveDirectory(targetPath))),
  syncPaths: (paths) =>
    requireNativeModule<FileSyncModule>('FileSync').syncPaths(
      paths.map((path) => Paths.join(...resolveSegments(path))),
    ),
  deleteFile: (path) => {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  deleteDirectory: (path) => {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },
};
