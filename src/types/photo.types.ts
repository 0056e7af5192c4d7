import type { Stroke } from './annotation.types';
import type { CoordinateFormat, Language, LengthUnit, StampPosition } from './appSettings.types';
import type { SizeLimits, StampExtra } from './delivery.types';
import type { AccuracyClass, AzimuthReference } from './geo.types';
import type { TemplateVersion } from './template.types';

/** `deleted` hides a photo everywhere until a background job has removed its files and then its row. */
export type PhotoStatus = 'active' | 'trashed' | 'deleted';

/**
 * A `damaged` original is missing or has changed, so the last stamped JPEG is kept even after an edit. A `freed` one
 * was removed with its stamped JPEG by Free up space. A restore makes either `present` again.
 */
export type OriginalState = 'present' | 'damaged' | 'freed';

/** Who took a photo, and for which order. EXIF always has them, and the stamp has those of `stampExtras`. */
export interface PhotoCredits {
  surveyorName?: string;
  companyName?: string;
  orderReference?: string;
}

/** The settings in force when the photo was taken or last edited. An optional member is absent when it is empty. */
export interface StampOptions extends PhotoCredits {
  language: Language;
  coordFormat: CoordinateFormat;
  units: LengthUnit;
  stampPosition: StampPosition;
  stampExtras?: StampExtra[];
  /** The mission's system, if `stampExtras` has `projectedCoordinates`. Without it, they are in the photo's UTM zone. */
  crs?: string;
}

/** The point of the photo's survey, as stamped. It stays when the point or its mission is deleted. */
export interface PointLink {
  missionId: string | null;
  missionName: string | null;
  pointId: string | null;
  pointName: string | null;
}

/** Clock and sensor values at the shutter press. */
export interface ShutterReading {
  /** Unix time in milliseconds, like every timestamp in the database. */
  createdAt: number;
  utcOffsetMinutes: number;
  lat: number | null;
  lon: number | null;
  altitude: number | null;
  accuracyM: number | null;
  accuracyClass: AccuracyClass;
  fixAgeMs: number | null;
  isMocked: boolean;
  azimuthDeg: number | null;
  azimuthRef: AzimuthReference | null;
}

/** The survey and the step that a photo belongs to. */
export interface CaptureTarget extends PointLink {
  surveyId: string;
  template: TemplateVersion | null;
  /** The name of a step, or the label of an additional photo. */
  photoStep: string | null;
  /** Null unless the photo was taken for that step of this survey. */
  photoStepIndex: number | null;
}

/** The content of `capture.json`: enough to rebuild the rows of a photo and its survey. */
export interface CaptureRecord extends ShutterReading, CaptureTarget {
  id: string;
  stampOptions: StampOptions;
}

interface RenderOutput {
  stampedPath: string;
  thumbnailPath: string;
  stampedSize: number;
  /** Unsigned. */
  stampedCrc32: number;
  /** Lowercase hexadecimal. */
  stampedSha256: string;
}

type PendingRenderOutput = { [Key in keyof RenderOutput]: RenderOutput[Key] | null };

export interface Photo extends Omit<CaptureRecord, 'template'>, PendingRenderOutput {
  /** A copy of the survey's, for the Library's indexes. */
  templateId: string | null;
  /** The photo of which this one is a retake. */
  replacedPhotoId: string | null;
  originalPath: string;
  /** Null until it has been measured, like `originalSha256`. */
  originalSize: number | null;
  originalSha256: string | null;
  originalState: OriginalState;
  /** For display: the backup that holds the images of a `freed` photo. */
  backupLocation: string | null;
  /** `YYYY-MM-DD` in the capture's time zone. */
  localDate: string;
  mercatorX: number | null;
  mercatorY: number | null;
  note: string;
  voiceNoteId: string | null;
  annotationStrokes: Stroke[] | null;
  searchText: string;
  status: PhotoStatus;
  trashedAt: number | null;
  editedAt: number | null;
  /** Null if it has changed since it was last exported. */
  exportedAt: number | null;
  /** The stamped JPEG is current when `renderedRevision` equals `stampRevision`. */
  stampRevision: number;
  renderedRevision: number;
  /** The limits with which the stamped JPEG was rendered. Null means none. */
  renderedLimits: SizeLimits | null;
}

export type RenderedPhoto = Photo & RenderOutput;

export interface VoiceNote {
  id: string;
  photoId: string;
  path: string;
  durationSec: number;
  createdAt: number;
  /** Unknown for a recording of version 1. */
  sha256?: string | null;
}

/** The unsaved state of a photo that its survey's draft has added or edited. */
export interface PhotoDraft {
  photoId: string;
  isNewPhoto: boolean;
  note: string;
  photoStep: string | null;
  annotationStrokes: Stroke[] | null;
  voiceNote: VoiceNote | null;
}

export interface DraftEntry {
  photo: Photo;
  draft: PhotoDraft;
}
