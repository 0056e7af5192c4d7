import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '@/types/storage.types';

const STAGING_ROOT = 'tmp';
// Android's share provider exposes only the cache directory.
const SHARE_ROOT = 'cache/share';

export interface TemporaryFiles {
  /** Returns an unused path from which a move into `photos/` is an atomic rename. */
  createStagingPath: () => string;
  /** Returns an unused directory path for files that go to the share sheet. */
  createShareDirectoryPath: () => string;
  /** Writes `content` so that `path` is either absent or complete. */
  writeFileAtomically: (path: string, content: Uint8Array) => Promise<void>;
  deleteStaleFiles: () => void;
}

/** Each launch has its own temporary directories, so that cleanup cannot delete a file in use. */
export const createTemporaryFiles = (fileStorage: FileStorage): TemporaryFiles => {
  const launchId = createUuid();
  const createStagingPath = (): string => `${STAGING_ROOT}/${launchId}/${createUuid()}`;

  return {
    createStagingPath,
    createShareDirectoryPath: () => `${SHARE_ROOT}/${launchId}/${createUuid()}`,
    writeFileAtomically: async (path, content) => {
      const stagingPath = createStagingPath();
      try {
        fileStorage.writeFile(stagingPath, content);
        await fileStorage.moveFile(stagingPath, path);
      } finally {
        fileStorage.deleteFile(stagingPath);
      }
    },
    deleteStaleFiles: () => {
      for (const root of [STAGING_ROOT, SHARE_ROOT]) {
        const staleNames = fileStorage.listDirectory(root).filter((name) => name !== launchId);
        staleNames.forEach((name) => fileStorage.deleteDirectory(`${root}/${name}`));
      }
    },
  };
};
