import { Directory, type File } from 'expo-file-system';
import type { ExternalDirectory, ExternalFile, ExternalListing, ExternalStorage } from '@/types/externalStorage.types';
import { createParentDirectory, resolveFile } from './deviceFileStorage';

const ANDROID_CANCELLATION_CODE = 'ERR_PICKER_CANCELLED';
const IOS_CANCELLATION_CODE = 'ERR_FILE_PICKING_CANCELLED';

const isPickerCancellation = (error: unknown): boolean => {
  const { code } = error as { code?: string };
  return code === ANDROID_CANCELLATION_CODE || code === IOS_CANCELLATION_CODE;
};

// Android names a top-level directory "volume:name" and the root of a volume "volume:".
const getEntryName = (entry: Directory | File): string =>
  entry.uri.startsWith('content:') ? entry.name.replace(/^[^:]*:(?=.)|:$/, '') : entry.name;

const sumFileSizes = (files: (Directory | File)[]): number => files.reduce((sum, file) => sum + (file.size ?? 0), 0);

const copyFiles = async (sources: File[], directory: Directory): Promise<string[]> => {
  // `copy` does not return the copy, and a provider may rename it, so copies are identified by their new URIs.
  const existingUris = new Set(directory.list().map((entry) => entry.uri));
  const listCopies = (): (Directory | File)[] =>
    directory.list().filter((entry) => !(entry instanceof Directory) && !existingUris.has(entry.uri));

  try {
    // The target is the directory, because Android cannot copy to the content URI of a file.
    for (const source of sources) await source.copy(directory);
    const copies = listCopies();
    const expectedBytes = sumFileSizes(sources);
    const copiedBytes = sumFileSizes(copies);
    if (copiedBytes !== expectedBytes) {
      throw new Error(`Truncated copy: expectedBytes=${expectedBytes}, copiedBytes=${copiedBytes}`);
    }
    return copies.map(getEntryName);
  } catch (error) {
    listCopies().forEach((copy) => copy.delete());
    throw error;
  }
};

const toExternalFile = (file: File): ExternalFile => ({
  getSize: () => file.size,
  readBytes: () => file.bytes(),
  copyToStorage: (targetPath) => file.copy(createParentDirectory(resolveFile(targetPath))),
  delete: () => file.delete(),
});

const toExternalDirectory = (directory: Directory): ExternalDirectory => ({
  name: getEntryName(directory),
  listEntries: () => {
    const listing: ExternalListing = { files: new Map(), directories: new Map() };
    for (const entry of directory.list()) {
      if (entry instanceof Directory) listing.directories.set(getEntryName(entry), toExternalDirectory(entry));
      else listing.files.set(getEntryName(entry), toExternalFile(entry));
    }
    return listing;
  },
  createDirectory: (name) => toExternalDirectory(directory.createDirectory(name)),
  copyFromStorage: (sourcePaths) => copyFiles(sourcePaths.map(resolveFile), directory),
});

export const deviceExternalStorage: ExternalStorage = {
  pickDirectory: async () => {
    try {
      return toExternalDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw error;
    }
  },
};
