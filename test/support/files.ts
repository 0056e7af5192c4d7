import { MEMORY_URI_PREFIX } from '@dev/adapters/createMemoryFileStorage';

export const readFileAtUri = (fileStorage, uri) => fileStorage.files.get(uri.slice(MEMORY_URI_PREFIX.length));

export const listFilePaths = (fileStorage, prefix = '') =>
  [...fileStorage.files.keys()].filter((path) => path.startsWith(prefix)).sort();

/** Returns a value for `system.pickedFile`. */
export const createPickedFile = (fileName, content) => {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
};

/** Reports no free space and fails every database write. */
export const setStorageFull = (phone, isFull) => {
  phone.system.freeBytes = isFull ? 0 : 50e9;
  phone.connection.run(`PRAGMA query_only = ${isFull}`);
};

/** Makes each file writer fail as on a full disk. */
export const failFileWriters = (fileStorage) => {
  const { openFileWriter } = fileStorage;
  fileStorage.openFileWriter = (path) => ({
    ...openFileWriter(path),
    write: () => {
      throw new Error('ENOSPC');
    },
  });
};
