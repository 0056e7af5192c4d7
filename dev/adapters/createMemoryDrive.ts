import { getFileName } from '@/services/storage/getFileName';
import type { ExternalDirectory, ExternalFile, ExternalListing } from '@/types/externalStorage.types';
import type { FileStorage } from '@/types/storage.types';

const DRIVE_NAME = 'USB';

/** Returns the root of a simulated drive, whose files are those of `driveStorage` under `DRIVE_NAME`. */
export const createMemoryDrive = (fileStorage: FileStorage, driveStorage: FileStorage): ExternalDirectory => {
  const openFile = (path: string): ExternalFile => ({
    getSize: () => driveStorage.getFileSize(path) ?? 0,
    readBytes: () => driveStorage.readFile(path),
    copyToStorage: async (targetPath) => fileStorage.writeFile(targetPath, await driveStorage.readFile(path)),
    delete: () => driveStorage.deleteFile(path),
  });

  const openDirectory = (path: string): ExternalDirectory => ({
    name: getFileName(path),
    listEntries: () => {
      const listing: ExternalListing = { files: new Map(), directories: new Map() };
      for (const name of driveStorage.listDirectory(path)) {
        const entryPath = `${path}/${name}`;
        if (driveStorage.getFileSize(entryPath) === null) listing.directories.set(name, openDirectory(entryPath));
        else listing.files.set(name, openFile(entryPath));
      }
      return listing;
    },
    createDirectory: (name) => openDirectory(`${path}/${name}`),
    copyFromStorage: async (sourcePaths) => {
      for (const sourcePath of sourcePaths) {
        driveStorage.writeFile(`${path}/${getFileName(sourcePath)}`, await fileStorage.readFile(sourcePath));
      }
      return sourcePaths.map(getFileName);
    },
  });

  return openDirectory(DRIVE_NAME);
};
