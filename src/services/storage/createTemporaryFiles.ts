import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '@/types/storage.types';
import { attemptEach } from './attemptEach';

const STAGING_ROOT = 'tmp';
// Android's share provider exposes only the cache directory.
const SHARE_ROOT = 'cache/share';
const JOURNAL_ROOT = 'journal';

type JournaledOperation = 'capture' | 'render' | 'voice' | 'batch';

export interface TemporaryFiles {
  /** Returns an unused path from which a move into `photos/` is an atomic rename. */
  createStagingPath: () => string;
  /** Returns an unused directory path for files that go to the share sheet. */
  createShareDirectoryPath: () => string;
  /** Writes `content` so that `path` is either absent or complete. */
  writeFileAtomically: (path: string, content: Uint8Array) => Promise<void>;
  /** Deletes the staged and shared files of earlier launches. */
  deleteStaleFiles: () => Promise<void>;
  /** Returns the path of a journal entry: a file or a directory that exists until `operation` is complete. */
  getJournalPath: (operation: JournaledOperation, photoId: string) => string;
  /** Processes the entries of earlier launches, then deletes them. If `processEntry` fails, the entry is kept. */
  replayJournal: (
    operation: JournaledOperation,
    processEntry: (photoId: string, entryPath: string) => unknown,
  ) => Promise<void>;
}

/** Each launch has its own temporary directories, so that cleanup cannot delete a file in use. */
export const createTemporaryFiles = (fileStorage: FileStorage): TemporaryFiles => {
  const launchId = createUuid();
  const createStagingPath = (): string => `${STAGING_ROOT}/${launchId}/${createUuid()}`;
  const listStaleDirectories = (root: string): string[] =>
    fileStorage
      .listDirectory(root)
      .filter((name) => name !== launchId)
      .map((name) => `${root}/${name}`);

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
    deleteStaleFiles: () =>
      attemptEach([STAGING_ROOT, SHARE_ROOT].flatMap(listStaleDirectories), fileStorage.deleteDirectory),
    getJournalPath: (operation, photoId) => `${JOURNAL_ROOT}/${operation}/${launchId}/${photoId}`,
    replayJournal: (operation, processEntry) =>
      attemptEach(listStaleDirectories(`${JOURNAL_ROOT}/${operation}`), async (directory) => {
        const photoIds = fileStorage.listDirectory(directory);
        await attemptEach(photoIds, (photoId) => processEntry(photoId, `${directory}/${photoId}`));
        fileStorage.deleteDirectory(directory);
      }),
  };
};
