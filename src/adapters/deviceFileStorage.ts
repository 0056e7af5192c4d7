import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '@/types/storage.types';

const CACHE_PREFIX = 'cache/';
// modules/backup-exclusion uses the same name.
const MEDIA_DIRECTORY_NAME = 'media';

// Resolved on each use, because the iOS container path changes across updates.
const resolveSegments = (path: string): (Directory | string)[] =>
  path.startsWith(CACHE_PREFIX)
    ? [Paths.cache, path.slice(CACHE_PREFIX.length)]
    : [Paths.document, MEDIA_DIRECTORY_NAME, path];

export const resolveFile = (path: string): File => new File(...resolveSegments(path));

export const resolveDirectory = (path: string): Directory => new Directory(...resolveSegments(path));

export const createParentDirectory = <Target extends File | Directory>(target: Target): Target => {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
};

const createFile = (path: string): File => {
  const file = createParentDirectory(resolveFile(path));
  file.create();
  return file;
};

export const deviceFileStorage: FileStorage = {
  getUri: (path) => resolveFile(path).uri,
  getFileSize: (path) => {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  // iOS returns null despite the declared type.
  getFreeBytes: () => Paths.availableDiskSpace ?? null,
  listDirectory: (path) => {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readFile: (path) => resolveFile(path).bytes(),
  writeFile: (path, content) => createFile(path).write(content),
  openFileWriter: (path) => {
    const handle = createFile(path).open();
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  importFile: (sourceUri, targetPath) => new File(sourceUri).move(createParentDirectory(resolveFile(targetPath))),
  copyFile: (sourcePath, targetPath) => resolveFile(sourcePath).copy(createParentDirectory(resolveFile(targetPath))),
  moveFile: (sourcePath, targetPath) => resolveFile(sourcePath).move(createParentDirectory(resolveFile(targetPath))),
  moveDirectory: (sourcePath, targetPath) =>
    resolveDirectory(sourcePath).move(createParentDirectory(resolveDirectory(targetPath))),
  deleteFile: (path) => {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  deleteDirectory: (path) => {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },
};
