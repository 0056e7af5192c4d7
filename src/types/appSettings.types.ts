import type { AzimuthReference } from './geo.types';

export type Language = 'en' | 'fr';
export type CoordinateFormat = 'dd' | 'dms';
export type LengthUnit = 'm' | 'ft';
export type StampPosition = 'top' | 'bottom';

export interface AppSettings {
  language: Language | 'system';
  coordFormat: CoordinateFormat;
  units: LengthUnit;
  stampPosition: StampPosition;
  retentionDays: number;
  azimuthRef: AzimuthReference;
  /** Base name of exported and shared photos, with `{token}` placeholders. */
  fileNamePattern: string;
  /** Recorded on each new survey and visit. */
  surveyorName: string;
}
