import { readSettings } from '@/services/settings/storedSettings';
import type { ExportContent, PhotoEntry } from '@/types/export.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { SurveyRecord } from '@/types/survey.types';
import { mapInBatches } from '@/utils/mapInBatches';
import { getArchivePath } from '../archive/photoEntries';
import { listDeliveredImagePaths } from '../deliveredFiles';

/** The maps accept a null id, which matches nothing. */
export interface ContentIndex {
  content: ExportContent;
  companyName: string;
  missionsById: Map<string | null, Mission>;
  pointsById: Map<string | null, MissionPoint>;
  surveysById: Map<string | null, SurveyRecord>;
}

/** What the tables of one export share. */
export interface TableContext extends ContentIndex {
  /** Includes the photos that could not be archived. */
  entries: PhotoEntry[];
  /** Of the photos that this export or an earlier one has delivered. */
  imagePathsByPhotoId: Map<string | null, string>;
}

export const indexContent = (database: Database, content: ExportContent): ContentIndex => ({
  content,
  companyName: readSettings(database).companyName,
  missionsById: new Map(content.missions.map((mission) => [mission.id, mission])),
  pointsById: new Map(content.points.map(({ point }) => [point.id, point])),
  surveysById: new Map(content.surveys.map((record) => [record.survey.id, record])),
});

export const listArchivedEntries = (entries: PhotoEntry[]): PhotoEntry[] =>
  entries.filter(({ includedKinds }) => includedKinds.length > 0);

export const readTableContext = async (
  database: Database,
  index: ContentIndex,
  entries: PhotoEntry[],
  yieldIfBusy: () => Promise<void>,
): Promise<TableContext> => {
  const imagePathsByPhotoId = new Map(
    listArchivedEntries(entries).map((entry) => [entry.photo.id, getArchivePath(entry, 'image')]),
  );
  const otherPhotos = index.content.surveys
    .flatMap(({ photos }) => photos)
    .filter(({ id }) => !imagePathsByPhotoId.has(id));
  const deliveredPaths = await mapInBatches(
    otherPhotos,
    (batch) => listDeliveredImagePaths(database, batch),
    yieldIfBusy,
  );
  for (const [photoId, path] of deliveredPaths) imagePathsByPhotoId.set(photoId, path);
  return { ...index, entries, imagePathsByPhotoId };
};
