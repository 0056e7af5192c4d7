import { PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { IndexFile } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import { UserFacingError } from '@/utils/errors';

const INSTALLATION_PREFIX = 'Jalon-backup-';
const MANIFEST_NAME_PATTERN = /^manifest-(\d{6,9})\.json$/;
const INDEX_NAME_PATTERN = /^index-([\da-f]{8})-(\d{6,9})-([\da-f]{16})\.sqlite$/;

/** Resolves paths under one root and lists each directory at most once. */
export interface DirectoryCache {
  findDirectory: (segments: string[]) => ExternalDirectory | undefined;
  /** Creates the directories that do not exist. */
  ensureDirectory: (segments: string[]) => ExternalDirectory;
}

export const getInstallationDirectoryName = (installationId: string): string => INSTALLATION_PREFIX + installationId;

export const hasInstallationName = ({ name }: ExternalDirectory): boolean => name.startsWith(INSTALLATION_PREFIX);

/** Photos are sharded by id, because a FAT32 directory holds only about 16,000 names of this length. */
export const getPhotoSegments = (photoId: string): string[] => [PHOTOS_DIRECTORY, photoId.slice(0, 2), photoId];

export const formatIndexName = (installationId: string, sequenceNumber: number, checksum: string): string =>
  `index-${installationId}-${String(sequenceNumber).padStart(6, '0')}-${checksum}.sqlite`;

const parseIndexName = (directoryName: string, fileName: string): Omit<IndexFile, 'file'> | null => {
  const [, installationId, digits, checksum] = INDEX_NAME_PATTERN.exec(fileName) ?? [];
  if (installationId && checksum) return { fileName, installationId, sequenceNumber: Number(digits), checksum };

  const manifestDigits = MANIFEST_NAME_PATTERN.exec(fileName)?.[1];
  if (manifestDigits === undefined) return null;
  const ownerId = directoryName.replace(INSTALLATION_PREFIX, '');
  return { fileName, installationId: ownerId, sequenceNumber: Number(manifestDigits), checksum: null };
};

/** Returns the newest first. The order does not depend on the phone's clock. */
export const listIndexFiles = (directory: ExternalDirectory): IndexFile[] =>
  [...directory.listEntries().files]
    .flatMap(([fileName, file]) => {
      const indexName = parseIndexName(directory.name, fileName);
      return indexName ? [{ ...indexName, file }] : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);

export const formatLocation = (pickedDirectory: ExternalDirectory, directory: ExternalDirectory): string =>
  directory === pickedDirectory ? directory.name : `${pickedDirectory.name} / ${directory.name}`;

/** Refuses a provider that changes or hides names, because a restore could not find the files again. */
export const assertNamesPreserved = (expectedNames: string[], actualNames: string[]): void => {
  if (expectedNames.every((name) => actualNames.includes(name))) return;
  throw new UserFacingError(
    `Provider changed entry names: expectedNames=${expectedNames.join()}, actualNames=${actualNames.join()}`,
    'backup.errors.unsupportedLocation',
  );
};

export const createDirectoryCache = (root: ExternalDirectory): DirectoryCache => {
  const listings = new Map<ExternalDirectory, Map<string, ExternalDirectory>>();

  const listChildren = (parent: ExternalDirectory): Map<string, ExternalDirectory> => {
    const cachedChildren = listings.get(parent);
    if (cachedChildren) return cachedChildren;
    const children = parent.listEntries().directories;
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
