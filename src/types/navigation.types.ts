import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExportSource } from './export.types';
import type { LibraryCriteria } from './library.types';

/** The photos that Photo Detail pages through. */
export interface PhotoList {
  photoIds: string[];
  /** Present if `photoIds` is only the start of this result of the Library. */
  criteria?: LibraryCriteria;
}

export type MissionStackParamList = {
  MissionList: undefined;
  ArchivedMissions: undefined;
  MissionDetail: { missionId: string };
};

export type TabParamList = {
  Capture: undefined;
  Library: undefined;
  /** `pointId` centres the map on that point and opens its card. `missionId` limits the map to that mission. */
  Map: { pointId?: string; missionId?: string } | undefined;
  Missions: NavigatorScreenParams<MissionStackParamList> | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The survey must have a draft. `startsAtNote` scrolls to the note of its selected photo. */
  SurveyForm: { surveyId: string; startsAtNote?: boolean };
  PhotoDetail: { photoId: string; list?: PhotoList };
  Annotation: { photoId: string };
  Compass: undefined;
  Trash: undefined;
  Templates: undefined;
  TemplateEditor: { templateId: string | null };
  TemplatePicker: undefined;
  MissionSettings: { missionId: string };
  ListedValues: { missionId: string };
  NewMission: { fileListId: number } | undefined;
  MissionUpdate: { missionId: string; fileListId?: number };
  PointDetail: { pointId: string };
  HistoryEntry: { pointId: string; entryId: string };
  MissionLayers: { missionId: string };
  MapFiles: undefined;
  Guidance: { pointId: string };
  /** Selects Capture's point or, with `photoIds`, the point to move those photos to. */
  PointPicker: { photoIds: string[] } | undefined;
  Export: { source: ExportSource };
  /** A null `missionId` edits the app's defaults. */
  DeliverySettings: { missionId: string | null };
  Backup: undefined;
  Storage: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
