import { listMissionPoints } from '@/services/missions/pointQueries';
import type { ArchivedPhoto, ExportScope } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { countPhotosByPoint, listExportMissions } from '../exportQueries';
import { formatCsv } from '../formats/formatCsv';
import { formatGeoJson } from '../formats/formatGeoJson';
import { formatKml } from '../formats/formatKml';
import { buildPhotoColumns } from './buildPhotoColumns';
import { buildPointColumns } from './buildPointColumns';

interface TableFile {
  path: string;
  /** Deferred, so that only one file's text is in memory at a time. */
  formatContent: () => string;
}

export const listTableFiles = (database: Database, scope: ExportScope, photoRows: ArchivedPhoto[]): TableFile[] => {
  const missions = listExportMissions(database, scope);
  const missionIds = missions.map(({ id }) => id);
  const points = missionIds.flatMap((missionId) => listMissionPoints(database, missionId));
  const photoColumns = buildPhotoColumns(photoRows, missions, points);
  const pointColumns = buildPointColumns(missions, points, countPhotosByPoint(database, missionIds));

  return [
    { path: 'photos.csv', formatContent: () => formatCsv(photoColumns, photoRows) },
    { path: 'photos.geojson', formatContent: () => formatGeoJson(photoColumns, photoRows, ({ photo }) => photo) },
    { path: 'photos.kml', formatContent: () => formatKml(photoColumns, photoRows) },
    { path: 'points.csv', formatContent: () => formatCsv(pointColumns, points) },
    { path: 'points.geojson', formatContent: () => formatGeoJson(pointColumns, points, (point) => point) },
  ];
};
