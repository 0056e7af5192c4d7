import type { Stroke } from './annotation.types';
import type { CoordinateFormat, Language, LengthUnit, StampPosition } from './appSettings.types';
import type { AccuracyClass, AzimuthReference } from './geo.types';
import type { TemplateDefinition, TemplateInputs, TemplateValues } from './template.types';

/** `deleted` hides a photo everywhere until the render queue has removed its files and then its row. */
export type PhotoStatus = 'active' | 'trashed' | 'deleted';

/** The settings in force when the photo was taken or last edited. */
export interface StampOptions {
  language: Language;
  coordFormat: CoordinateFormat;
  units: LengthUnit;
  stampPosition: StampPosition;
}

/** The names are copies, so that labels and stamps survive a deleted mission. */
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

/** The job that a photo belongs to. */
export interface CaptureTarget extends PointLink {
  templateId: string | null;
  templateSnapshot: TemplateDefinition | null;
  seriesId: string | null;
  photoStep: string | null;
  photoStepIndex: number | null;
}

/** The content of `capture.json`: enough to rebuild a photo's row. */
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

export interface Photo extends CaptureRecord, PendingRenderOutput {
  originalPath: string;
  /** `YYYY-MM-DD` in the capture's time zone. */
  localDate: string;
  mercatorX: number | null;
  mercatorY: number | null;
  note: string;
  voiceNoteId: string | null;
  templateValues: TemplateValues;
  annotationStrokes: Stroke[] | null;
  searchText: string;
  status: PhotoStatus;
  trashedAt: number | null;
  exportedAt: number | null;
  /** The stamped JPEG is current when `renderedRevision` equals `stampRevision`. */
  stampRevision: number;
  renderedRevision: number;
}

export type RenderedPhoto = Photo & RenderOutput;

export interface VoiceNote {
  id: string;
  photoId: string;
  path: string;
  durationSec: number;
  createdAt: number;
}

/** Autosaved editor state. It exists from the shutter press, or the start of an edit, until Save or Discard. */
export interface PhotoDraft {
  photoId: string;
  isNewPhoto: boolean;
  note: string;
  templateInputs: TemplateInputs;
  annotationStrokes: Stroke[] | null;
  voiceNote: VoiceNote | null;
}

export interface DraftEntry {
  photo: Photo;
  draft: PhotoDraft;
}

export interface NoteFormValues {
  /** Note text by photo id. */
  notes: Record<string, string>;
  templateInputs: TemplateInputs;
}
