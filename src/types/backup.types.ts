import type { AppSettings } from './appSettings.types';
import type { ExternalDirectory, ExternalFile } from './externalStorage.types';
import type { Mission, MissionPoint } from './mission.types';
import type { Photo, PhotoDraft, VoiceNote } from './photo.types';
import type { Template } from './template.types';

/** A photo and the rows that depend on it. */
export interface PhotoRows {
  photo: Photo;
  voiceNote: VoiceNote | null;
  /** Only for a photo that has never been saved. */
  draft: PhotoDraft | null;
}

export interface ManifestPhoto extends PhotoRows {
  /** Size in bytes by file name. A file that the phone had lost has no entry. */
  fileSizes: Record<string, number>;
}

/** The rows that have no files. */
export interface StandaloneRows {
  settings: Partial<AppSettings>;
  templates: Template[];
  missions: Mission[];
  missionPoints: MissionPoint[];
  photoSequences: { id: string; photoIds: string[] }[];
}

export interface BackupManifest extends StandaloneRows {
  formatVersion: number;
  createdAt: number;
  photos: ManifestPhoto[];
}

export type ManifestParseResult = { status: 'valid'; manifest: BackupManifest } | { status: 'damaged' | 'newerFormat' };

export interface ValidBackup {
  status: 'valid';
  directory: ExternalDirectory;
  manifest: BackupManifest;
  /** Manifests that are more recent than `manifest` but invalid, newest first. */
  damagedManifestNames: string[];
}

/** The directory of one installation. It is `incomplete` if it has no manifest. */
export type FoundBackup =
  ValidBackup | { status: 'damaged' | 'newerFormat' | 'incomplete'; directory: ExternalDirectory };

/** A file that is missing, unreadable or of the wrong size. */
export interface DamagedFile {
  photo: Photo;
  fileName: string;
}

export interface BackupResult {
  photoCount: number;
  copiedBytes: number;
  damagedFiles: DamagedFile[];
}

export interface LastBackup {
  createdAt: number;
  /** The picked directory and this installation's subdirectory, for display. */
  location: string;
  photoCount: number;
}

export interface BackupStatus {
  lastBackup: LastBackup | null;
  /** Photos taken since `lastBackup`, outside the trash. */
  newPhotoCount: number;
}

export interface RestorableFile {
  fileName: string;
  sizeBytes: number;
  source: ExternalFile;
}

export interface PhotoRestoreJob {
  rows: PhotoRows;
  /** False if the phone has the photo and lacks only some of its files. */
  isNewPhoto: boolean;
  files: RestorableFile[];
}

/** What a restore adds to this phone. */
export interface RestorePlan extends StandaloneRows {
  photoJobs: PhotoRestoreJob[];
  sizeBytes: number;
  /** Photos that are active in the backup and stay in this phone's trash. */
  locallyTrashedCount: number;
  damagedFiles: DamagedFile[];
}

export interface RestoreResult {
  photoCount: number;
  damagedFiles: DamagedFile[];
}
