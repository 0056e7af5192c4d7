export const STAMP_EXTRAS = ['surveyorName', 'companyName', 'orderReference', 'projectedCoordinates'] as const;

/** A value that the stamp shows only on request. */
export type StampExtra = (typeof STAMP_EXTRAS)[number];

/** The form in which a client accepts photos. The app has defaults, and a mission can override each. Null is no limit. */
export interface DeliverySettings {
  /** Base name of exported and shared photos, with `{token}` placeholders. */
  fileNamePattern: string;
  hasPointDirectories: boolean;
  includesOriginals: boolean;
  /** Of the stamped JPEG, like `maxFileSizeBytes`. */
  maxLongSidePx: number | null;
  maxFileSizeBytes: number | null;
  /** Of each ZIP file. */
  maxPartSizeBytes: number | null;
  stampExtras: StampExtra[];
}

export type SizeLimits = Pick<DeliverySettings, 'maxLongSidePx' | 'maxFileSizeBytes'>;

export type DeliveredFileKind = 'image' | 'note' | 'voice' | 'original';

/** A file that the office holds. */
export interface DeliveredFile {
  /** The mission that the photo had when it was sent. Empty if it had none. */
  missionId: string;
  path: string;
  photoId: string;
  kind: DeliveredFileKind;
  /** Null for a note that version 1 sent. */
  sha256: string | null;
  deliveredAt: number;
}
