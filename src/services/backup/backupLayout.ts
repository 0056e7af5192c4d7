import { PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { ExternalDirectory, ExternalFile } from '@/types/externalStorage.types';
import { UserFacingError } from '@/utils/errors';

const INSTALLATION_PREFIX = 'Jalon-backup-';
const MANIFEST_NAME_PATTERN = /^manifest-(\d{6,9})\.json$/;

export interface ManifestFile {
  fileName: string;
  sequenceNumber: number;
  file: ExternalFile;
}

/** Resolves paths under one root and lists each directory at most once. */
export interface DirectoryIndex {
  findDirectory: (segments: string[]) => ExternalDirectory | undefined;
  /** Creates the directories that do not exist. */
  ensureDirectory: (segments: string[]) => ExternalDirectory;
}

export const getInstallationDirectoryName = (installationId: string): string => INSTALLATION_PREFIX + installationId;

export const hasInstallationName = ({ name }: ExternalDirectory): boolean => name.startsWith(INSTALLATION_PREFIX);

/** Photos are sharded by id, because a FAT32 directory holds only about 16,000 names of this length. */
export const getPhotoSegments = (photoId: string): string[] => [PHOTOS_DIRECTORY, photoId.slice(0, 2), photoId];

export const formatManifestName = (sequenceNumber: number): string =>
  `manifest-${String(sequenceNumber).padStart(6, '0')}.json`;

/** Returns the newest first. The order does not depend on the phone's clock. */
export const listManifestFiles = (directory: ExternalDirectory): ManifestFile[] =>
  [...directory.listEntries().files]
    .flatMap(([fileName, file]) => {
      const digits = MANIFEST_NAME_PATTERN.exec(fileName)?.[1];
      return digits === undefined ? [] : [{ fileName, sequenceNumber: Number(digits), file }];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);

/** Refuses a provider that changes or hides names, because a restore could not find the files again. */
export const assertNamesPreserved = (expectedNames: string[], actualNames: string[]): void => {
  if (expectedNames.every((name) => actualNames.includes(name))) return;
  throw new UserFacingError(
    `Provider changed entry names: expectedNames=${expectedNames.join()}, actualNames=${actualNames.join()}`,
    'backup.errors.unsupportedLocation',
  );
};

export const createDirectoryIndex = (root: ExternalDirectory): DirectoryIndex => {
  const listings = new Map<ExternalDirectory, Map<string, ExternalDirectory>>();

  const listChildren = (parent: ExternalDirectory): Map<string, ExternalDirectory> => {
    const children = listings.get(parent) ?? parent.listEntries().directories;
    listings.set(parent, children);
    return children;
  };

  const findChild = (parent: ExternalDirectory | undefined, name: string): ExternalDirectory | undefined =>
    parent && listChildren(parent).get(name);

  const ensureChild = (parent: ExternalDirectory, name: string): ExternalDirectory => {
    const child = findChild(parent, name) ?? parent.createDirectory(name);
    assertNamesPreserved([name], [child.name]);
    listChildren(parent).set(name, child);
    return child;
  };

  return {
    findDirectory: (segments) => segments.reduce(findChild, root),
    ensureDirectory: (segments) => segments.reduce(ensureChild, root),
  };
};
