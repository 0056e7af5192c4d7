import type { ExternalDirectory, ExternalFile, ExternalListing } from '@/types/externalStorage.types';
import type { FileStorage } from '@/types/storage.types';

const DRIVE_NAME = 'USB';

const getBaseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** Returns the root of a simulated drive, whose files are those of `driveStorage` under `DRIVE_NAME`. */
export const createMemoryDrive = (fileStorage: FileStorage, driveStorage: FileStorage): ExternalDirectory => {
  const openFile = (path: string): ExternalFile => ({
    getSize: () => driveStorage.getFileSize(path) ?? 0,
    readBytes: () => driveStorage.readFile(path),
    copyToStorage: async (targetPath) => fileStorage.writeFile(targetPath, await driveStorage.readFile(path)),
    delete: () => driveStorage.deleteFile(path),
  });

  const openDirectory = (path: string): ExternalDirectory => ({
    name: getBaseName(path),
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
        driveStorage.writeFile(`${path}/${getBaseName(sourcePath)}`, await fileStorage.readFile(sourcePath));
      }
      return sourcePaths.map(getBaseName);
    },
  });

  return openDirectory(DRIVE_NAME);
};
