import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '@/types/storage.types';
import { concatenateBytes } from '@/utils/concatenateBytes';

export const MEMORY_URI_PREFIX = 'memory:///';

export interface MemoryFileStorage extends FileStorage {
  /** Content by path. Directories are implicit. */
  files: Map<string, Uint8Array>;
  /** Writes a file as the camera or the recorder would, and returns its URI for `importFile`. */
  createImportableFile: (bytes: Uint8Array) => string;
}

/** `onChange` receives undefined `bytes` for a deletion. */
export const createMemoryFileStorage = (
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string, bytes: Uint8Array | undefined) => void,
): MemoryFileStorage => {
  const getFile = (path: string): Uint8Array => {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File not found: path=${path}`);
    return bytes;
  };
  const createFile = (path: string, bytes: Uint8Array): void => {
    if (files.has(path)) throw new Error(`File already exists: path=${path}`);
    files.set(path, bytes);
    onChange?.(path, bytes);
  };
  const deleteFile = (path: string): void => {
    if (files.delete(path)) onChange?.(path, undefined);
  };
  const renameFile = (sourcePath: string, targetPath: string): void => {
    createFile(targetPath, getFile(sourcePath));
    deleteFile(sourcePath);
  };
  const listDescendants = (directory: string): string[] =>
    [...files.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  const listDirectory = (directory: string): string[] => [
    ...new Set(listDescendants(directory).map((path) => path.replace(/\/.*/, ''))),
  ];
  const runAsynchronously = <Result>(operation: () => Result): Promise<Result> => Promise.resolve().then(operation);

  return {
    files,
    createImportableFile: (bytes) => {
      const path = `cache/hardware/${createUuid()}`;
      createFile(path, bytes);
      return MEMORY_URI_PREFIX + path;
    },
    getUri: (path) => MEMORY_URI_PREFIX + path,
    getFileSize: (path) => files.get(path)?.length ?? null,
    getFreeBytes: () => Promise.resolve(Infinity),
    listDirectory,
    listDirectoryAsync: (directory) => runAsynchronously(() => listDirectory(directory)),
    readFile: (path) => runAsynchronously(() => getFile(path)),
    readFileRange: (path, offset, length) => getFile(path).subarray(offset, offset + length),
    writeFile: (path, content) =>
      createFile(path, typeof content === 'string' ? new TextEncoder().encode(content) : content),
    openFileWriter: (path) => {
      const chunks: Uint8Array[] = [];
      createFile(path, new Uint8Array());
      return {
        write: (bytes) => void chunks.push(bytes.slice()),
        close: () => {
          deleteFile(path);
          createFile(path, concatenateBytes(chunks));
        },
      };
    },
    importFile: (sourceUri, targetPath) =>
      runAsynchronously(() => renameFile(sourceUri.slice(MEMORY_URI_PREFIX.length), targetPath)),
    copyFile: (sourcePath, targetPath) => runAsynchronously(() => createFile(targetPath, getFile(sourcePath))),
    moveFile: (sourcePath, targetPath) => runAsynchronously(() => renameFile(sourcePath, targetPath)),
    moveDirectory: (source, target) =>
      runAsynchronously(() => {
        // On a phone, the source would end up inside an existing target.
        if (listDescendants(target).length > 0) throw new Error(`Directory already exists: path=${target}`);
        listDescendants(source).forEach((path) => renameFile(`${source}/${path}`, `${target}/${path}`));
      }),
    syncPaths: (paths) =>
      runAsynchronously(() => {
        // The empty path is the root, which always exists.
        const missingPath = paths.find((path) => path && !files.has(path) && listDescendants(path).length === 0);
        if (missingPath) throw new Error(`No such file or directory: path=${missingPath}`);
      }),
    deleteFile,
    deleteDirectory: (directory) => listDescendants(directory).forEach((path) => deleteFile(`${directory}/${path}`)),
  };
};
