import type { AzimuthReference } from './geo.types';
import type { DeliverySettings } from './delivery.types';

export type Language = 'en' | 'fr';
export type CoordinateFormat = 'dd' | 'dms';
export type LengthUnit = 'm' | 'ft';
export type StampPosition = 'top' | 'bottom';

export interface AppSettings extends DeliverySettings {
  language: Language | 'system';
  coordFormat: CoordinateFormat;
  units: LengthUnit;
  stampPosition: StampPosition;
  retentionDays: number;
  azimuthRef: AzimuthReference;
  /** Recorded on each new survey and visit. */
  surveyorName: string;
  companyName: string;
}
