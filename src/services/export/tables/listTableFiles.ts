import { formatCsv } from '../formats/formatCsv';
import { buildPointGeometry, formatGeoJson } from '../formats/formatGeoJson';
import { formatKml } from '../formats/formatKml';
import { buildSurveyColumns, buildVisitColumns } from './buildHistoryColumns';
import { buildPhotoColumns } from './buildPhotoColumns';
import { buildPointColumns } from './buildPointColumns';
import type { TableContext } from './buildTableContext';

interface TableFile {
  path: string;
  /** The file's text, formatted as it is iterated. */
  chunks: Iterable<string>;
}

export const listTableFiles = (context: TableContext): TableFile[] => {
  const { points, surveys } = context.content;
  const photoTable = { columns: buildPhotoColumns(context), rows: context.archivedPhotos };
  const pointTable = { columns: buildPointColumns(context), rows: points };
  const visitTable = { columns: buildVisitColumns(context), rows: points.flatMap(({ visits }) => visits) };

  return [
    { path: 'photos.csv', chunks: formatCsv(photoTable) },
    { path: 'photos.geojson', chunks: formatGeoJson(photoTable, ({ photo }) => buildPointGeometry(photo)) },
    { path: 'photos.kml', chunks: formatKml(photoTable) },
    { path: 'points.csv', chunks: formatCsv(pointTable) },
    { path: 'points.geojson', chunks: formatGeoJson(pointTable, ({ point }) => buildPointGeometry(point)) },
    { path: 'surveys.csv', chunks: formatCsv({ columns: buildSurveyColumns(context), rows: surveys }) },
    { path: 'visits.csv', chunks: formatCsv(visitTable) },
  ];
};
