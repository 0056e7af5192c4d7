import type { ExternalDirectory, ExternalFile } from './externalStorage.types';
import type { OriginalState } from './photo.types';

/** An index on a drive, or a version 1 manifest. */
export interface IndexFile {
  fileName: string;
  file: ExternalFile;
  /** The installation that wrote it. */
  installationId: string;
  sequenceNumber: number;
  /** Null for a version 1 manifest. */
  checksum: string | null;
}

/** A validated copy of an index in the phone's temporary files, at the current schema version. */
export interface StagedIndex {
  stagingPath: string;
  createdAt: number;
  /** Without the deleted photos. */
  photoCount: number;
  /** Earlier indexes that have rows which this one could not carry forward. They are never pruned. */
  retainedFileNames: string[];
}

/** The indexes that one installation has written in one directory. */
export interface BackupSource {
  directory: ExternalDirectory;
  installationId: string;
  /** The picked directory and the backup's subdirectory, for display. */
  location: string;
}

export interface ValidBackup extends BackupSource, StagedIndex {
  status: 'valid';
  indexFile: IndexFile;
  /** True if a later index lists this one in `retainedFileNames`. */
  isRetained: boolean;
  /** Indexes that are more recent than `indexFile` but invalid, newest first. */
  damagedFileNames: string[];
}

/** A backup is `incomplete` if its directory has no index. */
export type FoundBackup = ValidBackup | (BackupSource & { status: 'damaged' | 'newerFormat' | 'incomplete' });

/** What is known of a file's content. Version 1 recorded sizes, but a hash only for stamped JPEGs. */
export interface FileDigest {
  sizeBytes: number | null;
  sha256: string | null;
}

export interface MeasuredDigest extends FileDigest {
  sizeBytes: number;
  sha256: string;
}

export interface PhotoFile {
  kind: 'original' | 'capture' | 'stamped' | 'thumbnail' | 'voice';
  path: string;
  fileName: string;
  /** From the row that refers to the file. */
  rowDigest: FileDigest;
  /** From the backup that copied the file. Null if none has. */
  copyDigest: FileDigest | null;
}

/** The files that the rows of one photo refer to. */
export interface PhotoFileSet {
  photoId: string;
  originalState: OriginalState;
  /** The original comes first. */
  files: [PhotoFile, ...PhotoFile[]];
}

/** The files that are missing, unreadable or different from their digest. */
export interface DamageReport {
  fileCount: number;
  /** The first few. */
  listedFiles: { photoLabel: string; fileName: string }[];
  /** The photos that have such a file, up to a limit. */
  photoIds: string[];
}

export interface BackupResult {
  photoCount: number;
  copiedBytes: number;
  /** Files of which neither the phone nor the drive has an intact copy. */
  damage: DamageReport;
  /** Originals that are damaged on the phone and intact on the drive. */
  repairableCount: number;
  /** Freed photos whose images are on another drive. */
  absentImageCount: number;
  /** Rows of which the drive has a later version than the phone. */
  newerRowCount: number;
}

export interface CheckResult {
  fileCount: number;
  /** Damaged copies that were replaced with the phone's intact file. */
  repairedCount: number;
  damage: DamageReport;
}

export interface LastBackup extends Pick<ValidBackup, 'createdAt' | 'location' | 'photoCount'> {
  // Version 1 stored none of these.
  installationId?: string;
  /** The backup has every change of this database up to `revision`. */
  replicaId?: string;
  revision?: number;
  damagedFileCount?: number;
  /** The next backup hashes the copies of these photos, since their sizes may be correct. */
  damagedPhotoIds?: string[];
  checkedAt?: number;
}

export interface BackupStatus {
  /** `rebuilt` means that the database has been emptied or replaced since `lastBackup`. */
  state: 'none' | 'current' | 'outdated' | 'damaged' | 'rebuilt';
  lastBackup: LastBackup | null;
  /** Photos taken or changed since `lastBackup`. */
  pendingPhotoCount: number;
  /** Other rows changed since `lastBackup`. */
  pendingChangeCount: number;
}
