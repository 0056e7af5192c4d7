import { Directory, File } from 'expo-file-system';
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

const findCompleteCopy = (source: File, candidates: File[]): File => {
  const copy = candidates.find((candidate) => candidate.name.includes(source.name)) ?? candidates[0];
  if (copy?.size === source.size) return copy;
  throw new Error(`Incomplete copy: name=${source.name}, expectedBytes=${source.size}, copiedBytes=${copy?.size}`);
};

const copyFiles = async (sources: File[], directory: Directory): Promise<string[]> => {
  // `copy` does not return the copy, and a provider may append an extension to its name or expose only an opaque id.
  const existingUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewFiles = (): File[] =>
    directory.list().filter((entry): entry is File => entry instanceof File && !existingUris.has(entry.uri));

  try {
    // The target is the directory, because Android cannot copy to the content URI of a file.
    for (const source of sources) await source.copy(directory);
    const newFiles = listNewFiles();
    return sources.map((source) => getEntryName(findCompleteCopy(source, newFiles)));
  } catch (error) {
    // The name check protects a file that another app has written meanwhile.
    const copies = listNewFiles().filter((file) => sources.some((source) => file.name.includes(source.name)));
    copies.forEach((copy) => copy.delete());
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
