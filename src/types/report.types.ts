import type { MissionPoint } from './mission.types';
import type { Photo, StampOptions } from './photo.types';

export interface ReportPoint {
  point: MissionPoint;
  photos: Photo[];
}

export interface ReportMission {
  name: string;
  /** Every point of the mission, for its progress. */
  allPoints: MissionPoint[];
  /** In route order. For a selection, only the points of the selected photos. */
  listedPoints: ReportPoint[];
}

export interface ReportContent {
  title: string;
  createdAt: number;
  isSelection: boolean;
  photoCount: number;
  /** Listed points, in all missions. */
  pointCount: number;
  missions: ReportMission[];
  unassignedPhotos: Photo[];
  /** The current settings, which may differ from those of a photo's stamp. */
  displayOptions: StampOptions;
  getBaseName: (photoId: string) => string;
}
