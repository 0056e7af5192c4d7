import type { ArchivedPhoto, ExportContent } from '@/types/export.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import type { SurveyRecord } from '@/types/survey.types';

/** What the tables of one export share. The maps accept a null id, which matches nothing. */
export interface TableContext {
  content: ExportContent;
  archivedPhotos: ArchivedPhoto[];
  missionsById: Map<string | null, Mission>;
  pointsById: Map<string | null, MissionPoint>;
  surveysById: Map<string | null, SurveyRecord>;
  imagePathsByPhotoId: Map<string | null, string>;
}

export const buildTableContext = (content: ExportContent, archivedPhotos: ArchivedPhoto[]): TableContext => ({
  content,
  archivedPhotos,
  missionsById: new Map(content.missions.map((mission) => [mission.id, mission])),
  pointsById: new Map(content.points.map(({ point }) => [point.id, point])),
  surveysById: new Map(content.surveys.map((record) => [record.survey.id, record])),
  imagePathsByPhotoId: new Map(archivedPhotos.map(({ photo, imagePath }) => [photo.id, imagePath])),
});
