import type { DamageReport, ValidBackup } from './backup.types';

/** The number of rows by table name. */
export type RowCounts = Record<string, number>;

/** Content of one mission, or without a mission, that the user can include or leave out. */
export interface OptionalGroup {
  groupKey: string;
  /** `deleted` rows are left out by default, and `freed` images included. */
  kind: 'deleted' | 'freed';
  missionId: string | null;
  missionName: string | null;
  rowCounts: RowCounts;
  sizeBytes: number;
}

/** A row that both the phone and the backup have changed. */
export interface RestoreConflict {
  conflictKey: string;
  title: string;
  /** The values that differ, as text. */
  phoneDetails: string[];
  backupDetails: string[];
}

/** What a restore would change on this phone. Its rows are listed in the staged index. */
export interface RestorePlan {
  backup: ValidBackup;
  /** The phone's revision when it was compared. */
  revision: number;
  addedCounts: RowCounts;
  updatedCounts: RowCounts;
  /** Photos of this phone that have a missing or damaged file. */
  repairCount: number;
  /** Without the optional groups. */
  sizeBytes: number;
  optionalGroups: OptionalGroup[];
  conflicts: RestoreConflict[];
  /** Added or updated photos that are in the backup's trash. */
  trashedCount: number;
  /** Photos that are active in the backup and stay in this phone's trash. */
  locallyTrashedCount: number;
}

/** The mission whose freed images the user has asked for. */
export type RestoreScope = Pick<OptionalGroup, 'missionId'>;

export interface RestoreChoices {
  /** The optional groups to include. */
  groupKeys: string[];
  /** The conflicts that take the backup's version. The others keep the phone's. */
  backupConflictKeys: string[];
}

export interface RestoreResult {
  addedPhotoCount: number;
  updatedRowCount: number;
  /** Photos of this phone that got a file back. */
  repairedPhotoCount: number;
  damage: DamageReport;
}

export interface RestoreReviewRequest {
  plan: RestorePlan;
  defaultChoices: RestoreChoices;
  /** Takes null if the user cancels. */
  onClose: (choices: RestoreChoices | null) => void;
}
