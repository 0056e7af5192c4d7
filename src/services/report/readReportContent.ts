import { i18n } from '@/i18n/i18n';
import { listExportMissions, listExportPhotos } from '@/services/export/exportQueries';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { listMissionPoints } from '@/services/missions/pointQueries';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { ExportSource } from '@/types/export.types';
import type { ReportContent, ReportMission } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';
import { yieldToEventLoop } from '@/utils/scheduling';

export const readReportContent = async (database: Database, source: ExportSource): Promise<ReportContent> => {
  const isSelection = source.kind !== 'mission';
  const photos = listExportPhotos(database, source);
  const photoIds = photos.map(({ id }) => id);
  const getName = await reservePhotoNames(database, photoIds);
  const photosByPointId = groupByKey(photos, ({ pointId }) => pointId);
  await yieldToEventLoop();

  const missions = listExportMissions(database, source).map(({ id, name }): ReportMission => {
    const allPoints = listMissionPoints(database, id);
    const listedPoints = allPoints
      .filter((point) => !isSelection || photosByPointId.has(point.id))
      .map((point) => ({ point, photos: photosByPointId.get(point.id) ?? [] }));
    return { name, allPoints, listedPoints };
  });
  const assignedPhotos = new Set(missions.flatMap(({ listedPoints }) => listedPoints.flatMap((entry) => entry.photos)));
  await yieldToEventLoop();

  return {
    title: isSelection ? i18n.t('report.selectionTitle') : (missions[0]?.name ?? ''),
    createdAt: Date.now(),
    isSelection,
    photoCount: photos.length,
    pointCount: missions.reduce((sum, { listedPoints }) => sum + listedPoints.length, 0),
    missions,
    unassignedPhotos: photos.filter((photo) => !assignedPhotos.has(photo)),
    displayOptions: readStampOptions(database, { missionId: null }),
    getBaseName: (photoId) => getName(photoId).baseName,
  };
};
